export * from './LibraryScreen';

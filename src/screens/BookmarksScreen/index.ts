export * from './BookmarksScreen';

export * from './BookSearchScreen';

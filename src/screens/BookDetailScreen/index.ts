export * from './BookDetailScreen';

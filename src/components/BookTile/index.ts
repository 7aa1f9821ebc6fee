export * from './BookTile';

export * from './LongList';

export * from './MiniPlayer';

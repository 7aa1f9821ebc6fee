export * from './PlayerScreen';

export * from './LinkRow';

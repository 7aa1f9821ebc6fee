export * from './SyncDial';

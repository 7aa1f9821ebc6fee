export * from './SystemBars';

export * from './SampleTile';

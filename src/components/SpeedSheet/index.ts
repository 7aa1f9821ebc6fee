export * from './SpeedSheet';

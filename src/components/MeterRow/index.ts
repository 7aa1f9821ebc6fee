export * from './MeterRow';

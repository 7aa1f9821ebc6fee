export * from './FaultBoundary';

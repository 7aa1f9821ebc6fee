export * from './Adjustable';

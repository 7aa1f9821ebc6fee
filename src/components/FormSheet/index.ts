export * from './FormSheet';

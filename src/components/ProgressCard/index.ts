export * from './ProgressCard';

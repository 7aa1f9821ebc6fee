export * from './EmailForm';

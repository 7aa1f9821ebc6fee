export * from './PassageRow';

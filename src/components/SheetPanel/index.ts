export * from './SheetPanel';

export * from './SheetHost';

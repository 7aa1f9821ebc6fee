export * from './FocalWord';

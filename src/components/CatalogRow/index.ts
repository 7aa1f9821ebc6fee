export * from './CatalogRow';

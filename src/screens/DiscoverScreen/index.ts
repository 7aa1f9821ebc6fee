export * from './DiscoverScreen';

export * from './SkipButton';

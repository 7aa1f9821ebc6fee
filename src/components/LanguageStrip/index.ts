export * from './LanguageStrip';

export * from './ChapterRow';

export * from './ToolButton';

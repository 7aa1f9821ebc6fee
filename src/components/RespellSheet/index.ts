export * from './RespellSheet';

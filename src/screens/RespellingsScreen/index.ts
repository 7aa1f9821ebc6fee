export * from './RespellingsScreen';

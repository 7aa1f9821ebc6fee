export * from './RespellForm';
export { type Draft, draftFor } from './drafts';

export * from './VoiceRow';

export * from './SavedAudioScreen';

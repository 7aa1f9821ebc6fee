export * from './VoicePickerScreen';

export * from './VoiceMedal';

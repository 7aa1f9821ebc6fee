import * as ExpoAudio from 'expo-audio';
import { PREVIEWS } from '../../../assets/previews';
import type { AudioOutput, SampleOutput } from '../../types/audio';
import type { ReportError } from '../../types/system';
import { createAudioOutput } from './audioOutput';
import { createSampleOutput } from './sampleOutput';

const SILENCE: number = require('../../../assets/audio/silence.m4a');

export function createDeviceAudio(reportError: ReportError): {
  output: AudioOutput;
  sampleOutput: SampleOutput;
} {
  return {
    output: createAudioOutput(ExpoAudio, SILENCE, reportError),
    sampleOutput: createSampleOutput(ExpoAudio, (voiceId) => PREVIEWS[voiceId]),
  };
}

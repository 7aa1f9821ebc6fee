import type { EngineId } from '../../types/voice';
import type { Engine } from './engine';
import { kitten } from './kitten';
import { kokoro } from './kokoro';
import { piper } from './piper';

export const ENGINES: Record<EngineId, Engine> = { piper, kokoro, kitten };

import { creditsFor } from './credits';
import type { VoiceFacts } from './voiceFacts';

const SIZE_MB = 7;

const GROUPS: [language: string, accent: string, names: string][] = [
  ['en', 'American', 'Eleanor Edith Otis Frank'],
  ['es', 'Spanish', 'Sofia Elena Pablo Mateo'],
  ['fr', 'French', 'Amelie Lea Theo Baptiste'],
  ['de', 'German', 'Anna Mia Lukas Paul'],
  ['it', 'Italian', 'Francesca Alessandro Giorgio Davide'],
  ['pt', 'Brazilian', 'Juliana Larissa Gustavo Caio'],
  ['ru', 'Russian', 'Olga Tatiana Sergei Alexei'],
  ['hi', 'Indian', 'Priya Arjun'],
];

export const KITTEN_VOICES = GROUPS.flatMap(([language, accent, names]) =>
  names.split(' ').map((name): VoiceFacts => ({
    id: `kitten-${name.toLowerCase()}`,
    engine: 'kitten',
    name,
    language,
    accent,
    sizeMb: SIZE_MB,
    credits: creditsFor(['kitten']),
  })),
);

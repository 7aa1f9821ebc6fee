// One path a weight: a package's index would bundle every weight it has.
import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { EBGaramond_400Regular } from '@expo-google-fonts/eb-garamond/400Regular';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import type { FontId } from '../types/settings';

export const FONT_ASSETS = {
  AtkinsonHyperlegible_400Regular,
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_600SemiBold,
  EBGaramond_400Regular,
  JetBrainsMono_500Medium,
  Literata_400Regular,
  Lora_400Regular,
  Newsreader_400Regular,
  Newsreader_500Medium,
};

export type FontFamily = keyof typeof FONT_ASSETS;

export const READING_FONTS: Record<FontId, { name: string; family: FontFamily }> = {
  newsreader: { name: 'Newsreader', family: 'Newsreader_400Regular' },
  atkinson: { name: 'Atkinson Hyperlegible', family: 'AtkinsonHyperlegible_400Regular' },
  literata: { name: 'Literata', family: 'Literata_400Regular' },
  lora: { name: 'Lora', family: 'Lora_400Regular' },
  garamond: { name: 'EB Garamond', family: 'EBGaramond_400Regular' },
};

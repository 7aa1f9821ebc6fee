import type { TextStyle } from 'react-native';
import type { FontFamily } from './fonts';

export const textStyles = {
  display: { fontFamily: 'Newsreader_500Medium', fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: 'Newsreader_500Medium', fontSize: 22, lineHeight: 28 },
  bookTitle: { fontFamily: 'Newsreader_500Medium', fontSize: 18, lineHeight: 24 },
  reading: { fontFamily: 'Newsreader_400Regular', fontSize: 17, lineHeight: 28 },
  title: { fontFamily: 'DMSans_600SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'DMSans_400Regular', fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: 'DMSans_600SemiBold', fontSize: 15, lineHeight: 22 },
  supporting: { fontFamily: 'DMSans_400Regular', fontSize: 13, lineHeight: 18 },
  control: { fontFamily: 'DMSans_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'DMSans_500Medium', fontSize: 12, lineHeight: 15 },
  sectionLabel: {
    fontFamily: 'DMSans_600SemiBold',
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: 'JetBrainsMono_500Medium', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle & { fontFamily: FontFamily }>;

export type TextVariant = keyof typeof textStyles;

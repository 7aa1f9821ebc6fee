import type { ThemeId } from '../types/settings';

export interface Colors {
  /** The screen. */
  paper: string;
  /** Cards, sheets and bars. */
  panel: string;
  /** Fields and tracks. */
  well: string;
  ink: string;
  /** Secondary text. There is no fainter text colour: it would fail contrast. */
  inkSoft: string;
  accent: string;
  /** Selected rows and tinted buttons. */
  accentWash: string;
  /** Text on `accent` or `alert`. */
  onAccent: string;
  /** Behind the spoken word. Only `onMarker` or `ink` goes on it. */
  marker: string;
  onMarker: string;
  /** Edges of controls. */
  outline: string;
  /** Dividers only: too faint to outline a control. */
  hairline: string;
  alert: string;
  positive: string;
}

export type ColorName = keyof Colors;
export type PaletteId = Exclude<ThemeId, 'system'>;

export const PALETTES: Record<PaletteId, { name: string; isDark: boolean; colors: Colors }> = {
  light: {
    name: 'Light',
    isDark: false,
    colors: {
      paper: '#F9F5EC',
      panel: '#FFFDF8',
      well: '#F0EADD',
      ink: '#1F1B16',
      inkSoft: '#5E574B',
      accent: '#08726F',
      accentWash: '#DCEDE7',
      onAccent: '#FFFDF8',
      marker: '#F7DF94',
      onMarker: '#33290C',
      outline: '#857C6C',
      hairline: '#E3DBCB',
      alert: '#AB3226',
      positive: '#3C6B2C',
    },
  },
  dark: {
    name: 'Dark',
    isDark: true,
    colors: {
      paper: '#181613',
      panel: '#23201C',
      well: '#2E2A25',
      ink: '#F3EDE0',
      inkSoft: '#B5AC9C',
      accent: '#43B5AB',
      accentWash: '#173532',
      onAccent: '#0C1F1D',
      marker: '#574718',
      onMarker: '#FFF1C4',
      outline: '#8A8171',
      hairline: '#38332C',
      alert: '#F29384',
      positive: '#9BC486',
    },
  },
  vellum: {
    name: 'Vellum',
    isDark: false,
    colors: {
      paper: '#F1E4C8',
      panel: '#F8EFD9',
      well: '#E8D9B8',
      ink: '#2A1D10',
      inkSoft: '#614D34',
      accent: '#A02F2A',
      accentWash: '#F0D5BF',
      onAccent: '#FFF8E8',
      marker: '#E9C46F',
      onMarker: '#33220A',
      outline: '#84704F',
      hairline: '#D9C8A2',
      alert: '#8A1F45',
      positive: '#3D5F24',
    },
  },
  heather: {
    name: 'Heather',
    isDark: false,
    colors: {
      paper: '#F7F1F0',
      panel: '#FFFBFA',
      well: '#EEE4E5',
      ink: '#231A21',
      inkSoft: '#62535D',
      accent: '#87419A',
      accentWash: '#EEDFF0',
      onAccent: '#FFFBFA',
      marker: '#F6D7A8',
      onMarker: '#3A2710',
      outline: '#877882',
      hairline: '#E2D5D8',
      alert: '#AB2F2F',
      positive: '#38672F',
    },
  },
  pinewood: {
    name: 'Pinewood',
    isDark: true,
    colors: {
      paper: '#131B16',
      panel: '#1C2620',
      well: '#26322B',
      ink: '#EFEBDA',
      inkSoft: '#AEB6A2',
      accent: '#D6A93F',
      accentWash: '#3A3519',
      onAccent: '#1D1704',
      marker: '#345842',
      onMarker: '#F6F8E4',
      outline: '#7E8C7C',
      hairline: '#2F3C34',
      alert: '#F59A8A',
      positive: '#93CDA0',
    },
  },
  lamplight: {
    name: 'Lamplight',
    isDark: true,
    colors: {
      paper: '#000000',
      panel: '#15100C',
      well: '#211A14',
      ink: '#EBD9BF',
      inkSoft: '#B09C82',
      accent: '#E8814F',
      accentWash: '#371D10',
      onAccent: '#1C0C03',
      marker: '#4F3413',
      onMarker: '#FFE6BA',
      outline: '#82705A',
      hairline: '#2C231B',
      alert: '#F58C98',
      positive: '#A5BA7A',
    },
  },
};

export const SCRIM = 'rgba(20, 14, 6, 0.5)';

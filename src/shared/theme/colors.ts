import type { Method } from '../../domain/propagation';

type Gradient = readonly [string, string];

export interface ThemeColors {
  /** Radial stops, from the centre outward. */
  page: readonly [string, string, string];
  bar: Gradient;
  card: Gradient;
  /** For a failed propagation. */
  mutedCard: Gradient;
  sheet: string;
  fill: string;
  track: string;
  text: string;
  secondaryText: string;
  placeholderText: string;
  accent: string;
  onAccent: string;
  /** The accent, darkened where it needs that for a contrast of 4.5:1 on `fill`. */
  linkText: string;
  dangerText: string;
  /** Two hexadecimal digits to append to a method colour. */
  methodTintAlpha: string;
}

export const DARK_COLORS: ThemeColors = {
  page: ['#144736', '#092B24', '#031515'],
  bar: ['#08261E', '#0F4839'],
  card: ['#27594C', '#21443A'],
  mutedCard: ['#47504D', '#3A4240'],
  sheet: '#17382F',
  fill: 'rgba(255, 255, 255, 0.1)',
  track: '#051F18',
  text: '#FFFFFF',
  secondaryText: '#DCEAE4',
  placeholderText: '#B9D0C7',
  accent: '#4FE0B5',
  onAccent: '#06281F',
  linkText: '#4FE0B5',
  dangerText: '#FFB4AB',
  methodTintAlpha: '3D',
};

export const LIGHT_COLORS: ThemeColors = {
  page: ['#E5F2EC', '#E5F2EC', '#E5F2EC'],
  bar: ['#FBFDFC', '#F0F8F4'],
  card: ['#F8FCFA', '#F8FCFA'],
  mutedCard: ['#F1F2F2', '#F1F2F2'],
  sheet: '#F2F8F4',
  fill: 'rgba(15, 115, 85, 0.09)',
  track: '#D3E7DD',
  text: '#103D32',
  secondaryText: '#42675C',
  placeholderText: '#46695F',
  accent: '#067565',
  onAccent: '#FFFFFF',
  linkText: '#066D5E',
  dangerText: '#B42318',
  methodTintAlpha: '4D',
};

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  primary: '#0B7285',
  onPrimary: '#FFFFFF',
  overdue: '#C92A2A',
  onOverdue: '#FFFFFF',
  dueToday: '#FFC53D',
  onDueToday: '#3A2A00',
  pictureBackground: '#07231D',
  onPicture: '#FFFFFF',
  accentOnPicture: '#4FE0B5',
  fillOnPicture: 'rgba(3, 21, 21, 0.66)',
  scrim: 'rgba(3, 21, 21, 0.86)',
  transparentScrim: 'rgba(3, 21, 21, 0)',
  viewerBackground: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.25)',
  muted: '#9AA5A1',
} as const;

/** For tints and charts, never for text. */
export const METHOD_COLORS: Record<Method, string> = {
  water: '#4DABF7',
  soil: '#D2A679',
  sphagnum: '#A9D15B',
  perlite: '#C5D1DA',
  leca: '#F0956A',
  air_layering: '#C9A2F5',
};

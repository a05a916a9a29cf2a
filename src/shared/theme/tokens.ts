import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { card: 28, tile: 22, control: 16, cell: 14, round: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;

export const TEXT_STYLES = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  cardTitle: { fontSize: 16, lineHeight: 20, fontWeight: '800' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 17, fontWeight: '700' },
  detail: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

/** Caps text scaling where items share one row that cannot wrap: tabs, segments, headers. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** Durations and delays in milliseconds. */
export const MOTION = {
  indicator: 220,
  exit: 150,
  entrance: 280,
  entranceStagger: 50,
  maxEntranceDelay: 350,
  rootGrowth: 1200,
} as const;

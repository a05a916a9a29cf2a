import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

const LEFT_EDGE = { x: 0, y: 0.5 };
const RIGHT_EDGE = { x: 1, y: 0.5 };

export function HorizontalGradient(props: Omit<LinearGradientProps, 'start' | 'end'>): ReactNode {
  return <LinearGradient {...props} start={LEFT_EDGE} end={RIGHT_EDGE} />;
}

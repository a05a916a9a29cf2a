import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { ScreenScrollView } from './ScreenScrollView';

/** The `ScreenScrollView` of a tab. Pressing the selected tab scrolls it to the top. */
export function TabScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return <ScreenScrollView ref={scrollViewRef}>{children}</ScreenScrollView>;
}

import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, use } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';

interface ScreenScrollViewProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** Scrolling content with the page margins, clear of the tab bar or the home indicator. */
export function ScreenScrollView({ ref, children }: ScreenScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = use(TabBarLayoutContext)?.height ?? insets.bottom;
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

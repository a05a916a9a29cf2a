import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';

interface FormLayoutProps {
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** Scrolling fields and a submit bar. The focused field and the bar stay above the keyboard. */
export function FormLayout({
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: FormLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={barHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
          <Button
            label={submitLabel}
            isBusy={isSubmitting}
            onPress={onSubmit}
            style={styles.fill}
          />
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fields: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});

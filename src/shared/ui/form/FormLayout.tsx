import { type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { ScrollToFieldContext } from './ScrollToFieldContext';

/** Room under the focused field for its error text or a row of suggestions. */
const FOCUSED_FIELD_CLEARANCE = 80;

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
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const pendingFieldRef = useRef<View>(null);

  // Waits a frame for the layout of the error text. Of several requests in it, the first applies.
  const scrollToField = useCallback((field: View) => {
    pendingFieldRef.current ??= field;
    requestAnimationFrame(() => {
      if (contentRef.current) {
        pendingFieldRef.current?.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: top - SPACING.md }),
        );
      }
      pendingFieldRef.current = null;
    });
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={barHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
      >
        <View ref={contentRef} style={styles.fields}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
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

import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, use, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { SheetInputContext } from './SheetInputContext';

/** Keeps the label above the text box in view. */
const LABEL_CLEARANCE = 32;

/**
 * The keyboard shortens a sheet that does not fit above it. This then scrolls the focused text box
 * to the top, which also brings the buttons under it into view.
 */
export function SheetScrollView(contentProps: ViewProps): ReactNode {
  const focusedInputRef = use(SheetInputContext);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(): void {
    if (contentRef.current) {
      focusedInputRef?.current?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - LABEL_CLEARANCE, animated: false }),
      );
    }
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View {...contentProps} ref={contentRef} collapsable={false} />
    </BottomSheetScrollView>
  );
}

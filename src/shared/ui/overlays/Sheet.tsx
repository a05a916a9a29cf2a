import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles } from '../../theme/theme';
import { MOTION, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Overlay } from './Overlay';
import { SheetInputContext } from './SheetInputContext';
import { SheetScrollView } from './SheetScrollView';
import { useCloseRequest } from './useCloseRequest';
import { useIsOwnerFocused } from './useIsOwnerFocused';

const LIST_SNAP_POINTS = ['88%'];

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Closing then asks first, and dragging or tapping outside does not close. */
  hasUnsavedInput?: boolean;
  /** Gives the sheet a fixed height and no scroll view, for children with a `BottomSheetFlatList`. */
  hasOwnList?: boolean;
  children: ReactNode;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function renderBackdrop(props: BottomSheetBackdropProps, closesOnPress: boolean): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={closesOnPress ? 'close' : 'none'}
      />
    </View>
  );
}

const ClosingBackdrop = (props: BottomSheetBackdropProps): ReactNode => renderBackdrop(props, true);
const InertBackdrop = (props: BottomSheetBackdropProps): ReactNode => renderBackdrop(props, false);

/**
 * A bottom sheet, open for as long as it is mounted. Its children render in a portal one commit
 * later, so a text field in it takes `defaultValue`; a `value` held outside would move the cursor.
 */
export function Sheet({
  title,
  onClose,
  hasUnsavedInput = false,
  hasOwnList = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { requestClose, discardDialog } = useCloseRequest(hasUnsavedInput, onClose);
  const focusedInputRef = useRef<View>(null);
  const isVisible = useIsOwnerFocused();
  useBackButton(requestClose, isVisible);

  const content = (
    <>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
      </View>
      {children}
    </>
  );

  return (
    <>
      <Overlay title={title} isVisible={isVisible}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          exiting={FadeOut.duration(MOTION.exit)}
          style={StyleSheet.absoluteFill}
        >
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + SPACING.lg}
            snapPoints={hasOwnList ? LIST_SNAP_POINTS : undefined}
            enableDynamicSizing={!hasOwnList}
            enablePanDownToClose={!hasUnsavedInput}
            keyboardBlurBehavior="restore"
            backdropComponent={hasUnsavedInput ? InertBackdrop : ClosingBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={onClose}
          >
            <SheetInputContext value={focusedInputRef}>
              {hasOwnList ? (
                <View
                  style={[styles.content, styles.listContent, { paddingBottom: insets.bottom }]}
                >
                  {content}
                </View>
              ) : (
                <SheetScrollView
                  style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
                >
                  {content}
                </SheetScrollView>
              )}
            </SheetInputContext>
          </BottomSheet>
        </Animated.View>
      </Overlay>
      {discardDialog}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.muted,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  listContent: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
}));

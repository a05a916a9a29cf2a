import { type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { createThemedStyles } from '../../theme/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ScrollToFieldContext } from './ScrollToFieldContext';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A label above a control, and its error or hint below. A new error scrolls into view. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  const fieldRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  useVoiceOverAnnouncement(error);

  useEffect(() => {
    if (error !== undefined && fieldRef.current) {
      scrollToField?.(fieldRef.current);
    }
  }, [error, scrollToField]);

  return (
    <View ref={fieldRef} style={styles.field}>
      <AppText variant="label" style={styles.text}>
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="detail"
          color="dangerText"
          style={styles.text}
        >
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** `control` and its states are the box that every kind of field draws. */
export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  text: { paddingHorizontal: SPACING.xs },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.dangerText },
  value: { flex: 1 },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { type Method, METHODS } from '../../domain/propagation';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Field, type FieldProps } from '../ui/form/Field';
import { IconCircle } from '../ui/IconCircle';
import { Picture } from '../ui/Picture';
import { Touchable } from '../ui/Touchable';

const MIN_TILE_WIDTH = 84;

interface MethodPickerProps extends FieldProps {
  value: Method | null;
  onChange: (method: Method) => void;
  /** Shown but not selectable, such as the medium that a propagation is already in. */
  disabledMethod?: Method;
}

/** Illustrated tiles in three columns, or fewer with large text. */
export function MethodPicker({
  value,
  onChange,
  disabledMethod,
  ...fieldProps
}: MethodPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.grid}>
        {METHODS.map((method) => (
          <Touchable
            key={method}
            role="radio"
            aria-label={t(`propagation.methods.${method}`)}
            aria-checked={method === value}
            disabled={method === disabledMethod}
            onPress={() => onChange(method)}
            style={[styles.column, { minWidth }]}
          >
            <Card style={styles.tile}>
              <Picture illustration={{ method, stage: 'rooting' }} style={styles.picture} />
              <AppText variant="label" isCentered>
                {t(`propagation.methods.${method}`)}
              </AppText>
            </Card>
            {method === value && (
              <View style={styles.selection}>
                <IconCircle icon="check-bold" size={20} color="onAccent" background="accent" />
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, flexBasis: '30%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  picture: { width: 52, height: 52, borderRadius: RADIUS.round },
  selection: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: RADIUS.control,
  },
}));

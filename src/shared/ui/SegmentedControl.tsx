import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { SlidingIndicator } from './SlidingIndicator';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      <View style={styles.indicatorBounds}>
        <SlidingIndicator
          selectedIndex={values.indexOf(selectedValue)}
          itemCount={values.length}
          color="primary"
        />
      </View>
      {values.map((value) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.segment}
        >
          <AppText
            variant="label"
            color={value === selectedValue ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            isCentered
          >
            {getLabel(value)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.track,
  },
  indicatorBounds: { position: 'absolute', top: 3, right: 3, bottom: 3, left: 3 },
  segment: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
}));

import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from '../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: a role, the minimum target size and pressed feedback. */
export function Touchable({
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

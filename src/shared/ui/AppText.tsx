import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, useTheme } from '../theme/theme';
import { TEXT_STYLES } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  /** For scientific names. */
  isItalic?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isItalic = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isItalic && styles.italic,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  italic: { fontStyle: 'italic' },
  centered: { textAlign: 'center' },
});

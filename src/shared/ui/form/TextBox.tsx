import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, use, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { MIN_TARGET_SIZE, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { SheetInputContext } from '../overlays/SheetInputContext';
import { useFieldStyles } from './Field';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextBoxProps extends Omit<InputProps, 'style'> {
  isInvalid?: boolean;
  isItalic?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The themed text input, without a visible label. */
export function TextBox({
  isInvalid = false,
  isItalic = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef<View>(null);
  const sheetInputRef = use(SheetInputContext);
  // A sheet moves above the keyboard only for its own input component.
  const Input = (sheetInputRef ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;

  function updateFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    if (sheetInputRef) {
      sheetInputRef.current = hasFocus ? boxRef.current : null;
    }
  }

  return (
    <View
      ref={boxRef}
      style={[
        fieldStyles.control,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
      ]}
    >
      {leading}
      <Input
        {...inputProps}
        placeholderTextColor={colors.placeholderText}
        cursorColor={colors.accent}
        keyboardAppearance={colorScheme}
        onFocus={(event) => {
          updateFocus(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          updateFocus(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.text },
          inputProps.multiline && styles.multiline,
          isItalic && styles.italic,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    fontSize: TEXT_STYLES.body.fontSize,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 92,
    maxHeight: 220,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  italic: { fontStyle: 'italic' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { TextBox } from './TextBox';

interface SearchBoxProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({
  label,
  placeholder = label,
  ...inputProps
}: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <Touchable
      aria-label={t('common.clearSearch')}
      onPress={() => inputProps.onChangeText('')}
      style={styles.clear}
    >
      <Icon name="close-circle" size={20} color="secondaryText" />
    </Touchable>
  );
  return (
    <TextBox
      {...inputProps}
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" />}
      trailing={inputProps.value !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({
  clear: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACING.md },
});

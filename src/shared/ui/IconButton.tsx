import type { ReactNode } from 'react';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  default: { background: 'fill', color: 'text' },
  primary: { background: 'primary', color: 'onPrimary' },
  onPicture: { background: 'fillOnPicture', color: 'onPicture' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'default',
  size = MIN_TARGET_SIZE,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <IconCircle icon={icon} size={size} {...VARIANT_COLORS[variant]} />
    </Touchable>
  );
}

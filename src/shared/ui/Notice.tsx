import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  isError?: boolean;
  icon?: IconName;
  /** A button under the message. */
  action?: ReactNode;
}

/** An inline message that stays on screen. */
export function Notice({ message, isError = false, icon, action }: NoticeProps): ReactNode {
  const styles = useStyles();
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-outline';
  useVoiceOverAnnouncement(isError ? message : undefined);
  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        <Icon name={icon ?? defaultIcon} color={isError ? 'dangerText' : 'accent'} />
        <AppText role={isError ? 'alert' : undefined} aria-live="polite" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
}));

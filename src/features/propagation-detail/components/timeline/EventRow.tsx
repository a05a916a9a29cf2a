import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../../../domain/calendarDate';
import type { TimelineEvent } from '../../../../domain/timeline';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { describeDay } from '../../../../shared/photos/describeDay';
import { RADIUS, SPACING } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { Icon } from '../../../../shared/ui/Icon';
import { IconCircle } from '../../../../shared/ui/IconCircle';
import { Touchable } from '../../../../shared/ui/Touchable';
import type { OpenOverlay } from '../../DetailOverlay';
import { describeEvent } from './describeEvent';

const ICON_SIZE = 32;

interface EventRowProps {
  event: TimelineEvent;
  startDate: CalendarDate;
  onOpenOverlay: OpenOverlay;
}

export function EventRow({ event, startDate, onOpenOverlay }: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { icon, title, text, overlay } = describeEvent(event);
  const dateParts = [describeDay(event.date, startDate), formatDate(event.date)];
  const rowProps = {
    testID: 'timeline-entry',
    'aria-label': [title, ...dateParts, text].filter(Boolean).join(', '),
  };
  const content = (
    <Card isMuted={event.kind === 'failure'} style={styles.card}>
      <View style={styles.titleRow}>
        <IconCircle
          icon={icon}
          size={ICON_SIZE}
          color={event.kind === 'stage' ? 'accent' : 'text'}
        />
        <View style={styles.title}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {dateParts.join(' · ')}
          </AppText>
        </View>
        {overlay && <Icon name="dots-horizontal" color="secondaryText" />}
      </View>
      {Boolean(text) && <AppText style={styles.text}>{text}</AppText>}
    </Card>
  );

  if (!overlay) {
    return (
      <View {...rowProps} accessible role="group">
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...rowProps}
      accessibilityHint={t('detail.timeline.optionsHint')}
      onPress={() => onOpenOverlay(overlay)}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.tile },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  text: { marginLeft: ICON_SIZE + SPACING.md },
});

import type { TFunction } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { PropagationWithPhoto } from '../../database/propagationRepository';
import { calculateAgeInDays, type Propagation } from '../../domain/propagation';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { METHOD_COLORS } from '../theme/colors';
import { createThemedStyles } from '../theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Touchable } from '../ui/Touchable';
import { describeWaterDue, WaterDueBadge } from './WaterDueBadge';

/** On a narrower window, or with larger text, the thumbnail gives some of its width to the text. */
const MIN_WIDTH_FOR_SQUARE_THUMBNAIL = 384;

interface PropagationCardProps {
  propagation: PropagationWithPhoto;
  onPress: () => void;
  /** Called by a long press, or by the Select action of a screen reader. */
  onSelect?: () => void;
  /** When set, the card is a checkbox. */
  isSelected?: boolean;
  /** A button at the end of the card. */
  action?: ReactNode;
}

type BadgeProps = ComponentProps<typeof Badge>;

/** The stage, and then how the propagation ended. */
function listStateBadges(
  t: TFunction,
  { stage, outcome, transferredDate }: Propagation,
): BadgeProps[] {
  const stageTone = outcome === 'succeeded' ? 'accent' : 'neutral';
  const badges: BadgeProps[] = [{ label: t(`propagation.stages.${stage}`), tone: stageTone }];
  if (outcome === 'failed') {
    badges.push({ label: t('propagation.failed'), icon: 'leaf-off' });
  }
  if (transferredDate) {
    badges.push({ label: t('propagation.transferred'), icon: 'gift-outline' });
  }
  return badges;
}

export function PropagationCard({
  propagation,
  onPress,
  onSelect,
  isSelected,
  action,
}: PropagationCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useCurrentDate();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_SQUARE_THUMBNAIL;
  const detailLineCount = fontScale > COMPACT_MAX_FONT_SCALE ? 2 : 1;
  const { nickname, species, method, nextWaterDue } = propagation;
  const hasFailed = propagation.outcome === 'failed';
  const jarLabel = t('common.jarNumber', { jarNumber: propagation.jarNumber });
  const summary = [
    t(`propagation.methods.${method}`),
    t('common.dayNumber', { day: calculateAgeInDays(propagation, today) }),
    propagation.location,
  ].filter((part) => part !== null);
  const stateBadges = listStateBadges(t, propagation);
  const badgeLabels = [
    ...stateBadges.map(({ label }) => label),
    ...(nextWaterDue ? [describeWaterDue(nextWaterDue, today).label] : []),
  ];

  return (
    <Card
      tintColor={hasFailed ? undefined : METHOD_COLORS[method]}
      isMuted={hasFailed}
      style={styles.card}
    >
      <Touchable
        testID="propagation-card"
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        aria-label={[nickname, jarLabel, species, ...summary, ...badgeLabels].join(', ')}
        onPress={onPress}
        onLongPress={onSelect}
        accessibilityActions={
          onSelect && [{ name: 'longpress', label: t('home.selection.select') }]
        }
        onAccessibilityAction={onSelect}
        style={styles.body}
      >
        <Picture
          photoUri={propagation.photoUri}
          illustration={propagation}
          style={[styles.thumbnail, isNarrow && styles.narrowThumbnail]}
        />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
              {nickname}
            </AppText>
            <AppText variant="badge" color="secondaryText">
              {jarLabel}
            </AppText>
          </View>
          {species !== nickname && (
            <AppText
              variant="detail"
              color="secondaryText"
              isItalic
              numberOfLines={detailLineCount}
            >
              {species}
            </AppText>
          )}
          <AppText variant="caption" color="secondaryText" numberOfLines={detailLineCount}>
            {summary.join(' · ')}
          </AppText>
          <View style={styles.badges}>
            {stateBadges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
            {nextWaterDue && <WaterDueBadge nextWaterDue={nextWaterDue} />}
          </View>
        </View>
        {isSelected !== undefined && (
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'accent' : 'secondaryText'}
            size={26}
          />
        )}
      </Touchable>
      {action}
      {isSelected && <View style={styles.selectionOutline} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: 0,
    paddingRight: SPACING.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 9,
    paddingRight: 0,
  },
  thumbnail: { width: 80, height: 80, borderRadius: 20 },
  narrowThumbnail: { width: 58 },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  title: { flexShrink: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  selectionOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Plan } from '../../../services/Billing';
import { createThemedStyles } from '../../../shared/theme/theme';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';

const OPTION_HEIGHT = 60;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isSelected, isDisabled, onSelect }: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`paywall.plans.${plan.id}.name`);
  const price = t(`paywall.plans.${plan.id}.price`, { price: plan.displayPrice });
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${price}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
    >
      <Card style={styles.card}>
        {isSelected && <View style={styles.selectionBorder} />}
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'secondaryText'}
          size={24}
        />
        <View style={styles.text}>
          <View>
            <AppText variant="cardTitle">{name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t(`paywall.plans.${plan.id}.billing`)}
            </AppText>
          </View>
          <AppText variant="cardTitle">{price}</AppText>
        </View>
      </Card>
    </Touchable>
  );
}

/** Has the height of the two options, so that nothing moves when the prices arrive. */
export function PlanOptionsSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <View style={styles.skeletonBlock} />
      <View style={styles.skeletonBlock} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: OPTION_HEIGHT,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  selectionBorder: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: RADIUS.tile,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  skeleton: { gap: SPACING.sm },
  skeletonBlock: { height: OPTION_HEIGHT, borderRadius: RADIUS.tile, backgroundColor: colors.fill },
}));

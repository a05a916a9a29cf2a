import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Propagation, type Stage, STAGES } from '../../../../domain/propagation';
import { STAGE_DATE_FIELDS } from '../../../../domain/stages';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { STAGE_ICONS } from '../../../../shared/propagations/icons';
import { createThemedStyles } from '../../../../shared/theme/theme';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { IconCircle } from '../../../../shared/ui/IconCircle';

interface StepProps {
  propagation: Propagation;
  stage: Stage;
}

function getStepState({ propagation, stage }: StepProps): 'done' | 'current' | 'upcoming' {
  if (stage === propagation.stage) {
    return 'current';
  }
  return propagation[STAGE_DATE_FIELDS[stage]] === null ? 'upcoming' : 'done';
}

function Step({ propagation, stage }: StepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const state = getStepState({ propagation, stage });
  const isReached = state !== 'upcoming';
  const stageName = t(`propagation.stages.${stage}`);
  const date = propagation[STAGE_DATE_FIELDS[stage]];
  const dateText = date ? formatDate(date) : '';

  return (
    <View
      accessible
      role="group"
      aria-label={t(`detail.stepper.${state}`, { stage: stageName, date: dateText })}
      style={styles.step}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.line,
            isReached && styles.reachedLine,
            stage === 'cutting' && styles.hidden,
          ]}
        />
        <IconCircle
          icon={state === 'done' ? 'check' : STAGE_ICONS[stage]}
          background={isReached ? 'accent' : 'track'}
          color={isReached ? 'onAccent' : 'secondaryText'}
        />
        <View
          style={[
            styles.line,
            state === 'done' && styles.reachedLine,
            stage === 'established' && styles.hidden,
          ]}
        />
      </View>
      <AppText
        variant="badge"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {stageName}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.date}
      >
        {dateText}
      </AppText>
    </View>
  );
}

export function StageStepper({ propagation }: { propagation: Propagation }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      {STAGES.map((stage) => (
        <Step key={stage} propagation={propagation} stage={stage} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  step: { flex: 1, alignItems: 'center' },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    marginBottom: SPACING.xs,
  },
  line: { flex: 1, height: 3, backgroundColor: colors.fill },
  reachedLine: { backgroundColor: colors.accent },
  date: { paddingHorizontal: 3 },
  hidden: { opacity: 0 },
}));

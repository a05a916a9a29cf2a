import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../../shared/theme/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../shared/theme/tokens';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';
import { STEP_ACTIONS, type StepAction } from './viewport';

/** The height at the bottom of the tree that the controls cover. */
export const TREE_CONTROLS_CLEARANCE = MIN_TARGET_SIZE + SPACING.xl;

const STEP_ICONS: Record<StepAction, IconName> = {
  panLeft: 'chevron-left',
  panUp: 'chevron-up',
  panDown: 'chevron-down',
  panRight: 'chevron-right',
  zoomOut: 'magnify-minus-outline',
  zoomIn: 'magnify-plus-outline',
};

interface TreeControlsProps {
  availableSteps: readonly StepAction[];
  onStep: (action: StepAction) => void;
  onReset: () => void;
}

/** Buttons for everything that the pan and pinch gestures do. */
export function TreeControls({ availableSteps, onStep, onReset }: TreeControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label={t('plants.tree.controls')} style={styles.toolbar}>
      {STEP_ACTIONS.map((action) => (
        <Touchable
          key={action}
          aria-label={t(`plants.tree.actions.${action}`)}
          disabled={!availableSteps.includes(action)}
          onPress={() => onStep(action)}
          style={styles.button}
        >
          <Icon name={STEP_ICONS[action]} />
        </Touchable>
      ))}
      <Touchable
        aria-label={t('plants.tree.actions.reset')}
        onPress={onReset}
        style={styles.button}
      >
        <Icon name="crosshairs-gps" color="accent" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: RADIUS.round,
    backgroundColor: colors.sheet,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  button: { alignItems: 'center', justifyContent: 'center' },
}));

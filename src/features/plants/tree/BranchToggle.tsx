import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../../shared/theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';
import type { TreeNode } from './treeLayout';

const NODE_OVERLAP = 6;

interface BranchToggleProps {
  node: TreeNode;
  onPress: () => void;
}

/** The button under a node that shows or hides its children. */
export function BranchToggle({ node, onPress }: BranchToggleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isExpanded, childCount } = node;
  const { name } = node.descendant;
  const { left, top, width, height } = node.frame;
  return (
    <Touchable
      aria-label={
        isExpanded
          ? t('plants.tree.collapse', { name })
          : t('plants.tree.expand', { name, count: childCount })
      }
      onPress={onPress}
      style={[styles.target, { left, top: top + height - NODE_OVERLAP, width }]}
    >
      <View style={styles.badge}>
        {!isExpanded && (
          <AppText
            variant="badge"
            color="onAccent"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.count}
          >
            {t('plants.tree.total', { total: childCount })}
          </AppText>
        )}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="onAccent" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { position: 'absolute', alignItems: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  count: { paddingLeft: SPACING.sm },
}));

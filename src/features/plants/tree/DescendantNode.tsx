import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { getDescendantState } from '../../../domain/familyTree';
import { getPlantIllustration } from '../../../shared/plants/getPlantIllustration';
import { Touchable } from '../../../shared/ui/Touchable';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { BranchToggle } from './BranchToggle';
import { NodeCard } from './NodeCard';
import type { TreeNode } from './treeLayout';

interface DescendantNodeProps {
  node: TreeNode;
  parentName: string;
  isDragging: SharedValue<boolean>;
  /** Without it, the node has no button to expand or collapse it. */
  onToggle?: (node: TreeNode) => void;
}

export const DescendantNode = memo(function DescendantNode({
  node,
  parentName,
  isDragging,
  onToggle,
}: DescendantNodeProps): ReactNode {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { descendant, generation } = node;
  const { id, recordType, name, photoUri } = descendant;
  const state = t(`plants.tree.states.${getDescendantState(descendant)}`);

  function openDescendant(): void {
    // A dragged node stays under the pointer, so the end of the drag can register as a press.
    if (!isDragging.get()) {
      openRecord(recordType, id);
    }
  }

  return (
    <>
      <Touchable
        aria-label={t('plants.tree.nodeLabel', { name, state, generation, parentName })}
        onPress={openDescendant}
        style={[styles.node, node.frame]}
      >
        <NodeCard
          name={name}
          stateLabel={state}
          photoUri={photoUri}
          illustration={recordType === 'plant' ? getPlantIllustration(id) : descendant}
        />
      </Touchable>
      {onToggle && node.childCount > 0 && (
        <BranchToggle node={node} onPress={() => onToggle(node)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  node: { position: 'absolute' },
});

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
  /** Without it, the node has no button to expand or collapse it. */
  onToggle?: (node: TreeNode) => void;
}

export const DescendantNode = memo(function DescendantNode({
  node,
  parentName,
  onToggle,
}: DescendantNodeProps): ReactNode {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { descendant, generation } = node;
  const { id, recordType, name, photoUri } = descendant;
  const state = t(`plants.tree.states.${getDescendantState(descendant)}`);
  return (
    <>
      <Touchable
        aria-label={t('plants.tree.nodeLabel', { name, state, generation, parentName })}
        onPress={() => openRecord(recordType, id)}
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

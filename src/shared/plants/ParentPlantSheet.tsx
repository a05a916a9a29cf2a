import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listParentCandidates } from '../../database/familyTreeQueries';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { Sheet } from '../ui/overlays/Sheet';
import { QueryContent } from '../ui/states/QueryContent';
import { ParentPlantList, type ParentPlantListProps } from './ParentPlantList';

const SKELETON_HEIGHTS = [48, 56, 56, 56];

interface ParentPlantSheetProps extends Omit<ParentPlantListProps, 'plants'> {
  propagationId?: string;
  onClose: () => void;
}

export function ParentPlantSheet({
  propagationId,
  onClose,
  ...listProps
}: ParentPlantSheetProps): ReactNode {
  const { t } = useTranslation();
  const candidates = useDatabaseQuery(['parentCandidates', propagationId], ({ database }) =>
    listParentCandidates(database, propagationId),
  );
  return (
    <Sheet title={t('plants.parent.label')} hasOwnList onClose={onClose}>
      <QueryContent query={candidates} skeletonHeights={SKELETON_HEIGHTS}>
        {(plants) => <ParentPlantList {...listProps} plants={plants} />}
      </QueryContent>
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../shared/ui/AppText';
import { Fact, FactGrid } from '../../../shared/ui/FactGrid';

/** Below this window height, relative to the text size, the tree needs the cells' space. */
const MIN_WINDOW_HEIGHT_FOR_CELLS = 640;

interface FamilyCountsProps {
  generationCount: number;
  descendantCount: number;
}

export function FamilyCounts({ generationCount, descendantCount }: FamilyCountsProps): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();

  if (height / fontScale < MIN_WINDOW_HEIGHT_FOR_CELLS) {
    return (
      <AppText variant="label" color="secondaryText" isCentered>
        {t('plants.tree.summary', { generationCount, count: descendantCount })}
      </AppText>
    );
  }
  return (
    <FactGrid>
      <Fact
        icon="family-tree"
        label={t('plants.tree.generations')}
        value={t('plants.tree.total', { total: generationCount })}
      />
      <Fact
        icon="content-cut"
        label={t('plants.tree.descendants')}
        value={t('plants.tree.total', { total: descendantCount })}
      />
    </FactGrid>
  );
}

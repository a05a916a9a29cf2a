import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListSegment } from '../../../domain/listCriteria';
import { useOpenAddPropagation } from '../../../shared/hooks/useOpenAddPropagation';
import type { IllustrationSubject } from '../../../shared/illustrations/PlantIllustration';
import { useStackNavigation } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { MessageState } from '../../../shared/ui/states/MessageState';

const SEGMENT_ILLUSTRATIONS: Record<ListSegment, IllustrationSubject> = {
  all: { method: 'water', stage: 'rooting' },
  due: { method: 'water', stage: 'rooting' },
  rooted: { method: 'water', stage: 'cutting' },
  finished: { method: 'soil', stage: 'established' },
};

/** Has its own Add button, because the floating one would cover the message on a small screen. */
export function EmptySegmentState({ segment }: { segment: ListSegment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openAddPropagation = useOpenAddPropagation();
  const isCollectionEmpty = segment === 'all';
  return (
    <MessageState
      illustration={SEGMENT_ILLUSTRATIONS[segment]}
      title={t(`home.empty.${segment}.title`)}
      message={t(`home.empty.${segment}.message`)}
    >
      <Button
        variant={isCollectionEmpty ? 'primary' : 'secondary'}
        icon="plus"
        label={t('home.add')}
        onPress={openAddPropagation}
      />
      {isCollectionEmpty && (
        <Button
          variant="link"
          label={t('home.empty.restore')}
          onPress={() => navigation.navigate('Backup')}
        />
      )}
    </MessageState>
  );
}

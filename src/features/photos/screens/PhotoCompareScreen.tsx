import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoHistory } from '../../../shared/photos/usePhotoHistory';
import { DeletedPropagationState } from '../../../shared/propagations/DeletedPropagationState';
import type { ScreenProps } from '../../../shared/routes';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { PhotoComparison } from '../components/PhotoComparison';

const SKELETON_HEIGHTS = [420, 120];

export function PhotoCompareScreen({ route }: ScreenProps<'PhotoCompare'>): ReactNode {
  const { t } = useTranslation();
  const history = usePhotoHistory(route.params.propagationId);
  return (
    <Screen>
      <Header title={t('photos.compare.title')} leading="back" />
      <QueryContent query={history} skeletonHeights={SKELETON_HEIGHTS}>
        {(data) => (data ? <PhotoComparison {...data} /> : <DeletedPropagationState />)}
      </QueryContent>
    </Screen>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePropagations } from '../../../commands/propagations/deletePropagations';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { DeletedPropagationState } from '../../../shared/propagations/DeletedPropagationState';
import type { ScreenProps } from '../../../shared/routes';
import { Screen } from '../../../shared/ui/Screen';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { DetailContent } from '../components/DetailContent';
import { DetailHeader } from '../components/DetailHeader';
import { ActiveOverlay } from '../components/overlays/ActiveOverlay';
import type { DetailOverlay } from '../DetailOverlay';
import { usePropagationDetail } from '../hooks/usePropagationDetail';

const SKELETON_HEIGHTS = [440, 50, 62];

export function PropagationDetailScreen({
  route,
  navigation,
}: ScreenProps<'PropagationDetail'>): ReactNode {
  const { propagationId } = route.params;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [overlay, setOverlay] = useState<DetailOverlay | null>(null);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const deletion = useCommand(deletePropagations);
  // A read during the deletion would flash the deleted-record state before the screen closes.
  const query = usePropagationDetail(propagationId, { enabled: !deletion.isPending });

  function deletePropagation(): void {
    deletion.run([propagationId], {
      onSuccess: () => {
        setOverlay(null);
        if (navigation.isFocused()) {
          navigation.goBack();
        }
        showSnackbar(t('detail.deletion.done'));
      },
    });
  }

  return (
    <Screen>
      <DetailHeader
        propagation={query.data?.propagation}
        showsNickname={isHeroHidden}
        onOpenMenu={() => setOverlay({ kind: 'menu' })}
      />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(detail) =>
          detail ? (
            <DetailContent
              detail={detail}
              onOpenOverlay={setOverlay}
              onHeroHiddenChange={setIsHeroHidden}
            />
          ) : (
            <DeletedPropagationState />
          )
        }
      </QueryContent>
      {query.data && overlay && (
        <ActiveOverlay
          overlay={overlay}
          detail={query.data}
          isDeleting={deletion.isPending}
          onOpenOverlay={setOverlay}
          onDelete={deletePropagation}
          onClose={() => setOverlay(null)}
        />
      )}
    </Screen>
  );
}

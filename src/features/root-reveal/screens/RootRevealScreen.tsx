import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedPropagationState } from '../../../shared/propagations/DeletedPropagationState';
import type { ScreenProps } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { MessageState } from '../../../shared/ui/states/MessageState';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { RevealComposer } from '../components/RevealComposer';
import { type RevealData, useRevealData } from '../hooks/useRevealData';

const LAYOUTS = ['single', 'pair'] as const;
const SKELETON_HEIGHTS = [440, 64];

export function RootRevealScreen({ route, navigation }: ScreenProps<'RootReveal'>): ReactNode {
  const { t } = useTranslation();
  const reveal = useRevealData(route.params.propagationId);
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('single');
  const photoCount = reveal.data?.photos.length ?? 0;

  function renderContent(data: RevealData | null): ReactNode {
    if (!data) {
      return <DeletedPropagationState />;
    }
    if (!data.rooting) {
      return (
        <MessageState
          illustration={data.propagation}
          title={t('rootReveal.noRoots.title')}
          message={t('rootReveal.noRoots.message')}
        >
          <Button label={t('common.goBack')} onPress={() => navigation.goBack()} />
        </MessageState>
      );
    }
    return (
      <RevealComposer
        {...data}
        rooting={data.rooting}
        showsPair={layout === 'pair'}
        onCancel={() => navigation.goBack()}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('rootReveal.title')} leading="close">
        {reveal.data?.rooting && photoCount > 1 && (
          <SegmentedControl
            values={LAYOUTS}
            selectedValue={layout}
            getLabel={(value) => t(`rootReveal.layouts.${value}`)}
            onSelect={setLayout}
          />
        )}
      </Header>
      <QueryContent query={reveal} skeletonHeights={SKELETON_HEIGHTS}>
        {renderContent}
      </QueryContent>
    </Screen>
  );
}

import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shareRootReveal } from '../../../commands/photos/shareRootReveal';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { PhotoPairPicker } from '../../../shared/photos/PhotoPairPicker';
import { useAddPhotos } from '../../../shared/photos/useAddPhotos';
import type { PhotoHistory } from '../../../shared/photos/usePhotoHistory';
import { usePhotoPair } from '../../../shared/photos/usePhotoPair';
import { SPACING } from '../../../shared/theme/tokens';
import { BottomBar } from '../../../shared/ui/BottomBar';
import { Button } from '../../../shared/ui/Button';
import type { Rooting } from '../hooks/useRevealData';
import { CardPreview } from './CardPreview';
import { PhotoStrip } from './PhotoStrip';
import { RevealCard } from './RevealCard';

interface RevealComposerProps extends PhotoHistory {
  rooting: Rooting;
  showsPair: boolean;
  onCancel: () => void;
}

/** The card, the choice of its photos, and the Share button. */
export function RevealComposer({
  rooting,
  showsPair,
  onCancel,
  ...history
}: RevealComposerProps): ReactNode {
  const { t } = useTranslation();
  const { propagation, photos } = history;
  const showSnackbar = useSnackbar();
  const sharing = useCommand(shareRootReveal, { playsHaptic: false });
  const { openPicker, overlays } = useAddPhotos(propagation.id);
  const cardRef = useRef<View>(null);
  const [isCardReady, setIsCardReady] = useState(false);
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const singlePhotoId = selectedPhotoId ?? photos.at(-1)?.id;
  const pair = usePhotoPair(photos);
  const isPairShown = showsPair && pair !== null;
  const cardPhotos = isPairShown
    ? [pair.before, pair.after]
    : photos.filter(({ id }) => id === singlePhotoId);

  function shareCard(): void {
    if (cardRef.current) {
      sharing.run(cardRef.current, { onError: () => showSnackbar(t('rootReveal.shareFailed')) });
    }
  }

  return (
    <>
      <CardPreview>
        <RevealCard
          key={cardPhotos.map(({ id }) => id).join()}
          ref={cardRef}
          rooting={rooting}
          photos={cardPhotos}
          onReadyChange={setIsCardReady}
        />
      </CardPreview>
      <View style={styles.photoChoice}>
        {isPairShown ? (
          <View style={styles.pairPicker}>
            <PhotoPairPicker {...history} pair={pair} />
          </View>
        ) : (
          <PhotoStrip
            {...history}
            selectedPhotoId={singlePhotoId}
            onSelect={setSelectedPhotoId}
            onAdd={openPicker}
          />
        )}
      </View>
      <BottomBar>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.cancel}
        />
        <Button
          icon="share-variant-outline"
          label={t('rootReveal.share')}
          isDisabled={!isCardReady}
          isBusy={sharing.isPending}
          onPress={shareCard}
          style={styles.share}
        />
      </BottomBar>
      {overlays}
    </>
  );
}

const styles = StyleSheet.create({
  // One height for both layouts keeps the card still when the layout changes.
  photoChoice: { justifyContent: 'center', minHeight: 84, marginBottom: SPACING.sm },
  pairPicker: { paddingHorizontal: SPACING.lg },
  cancel: { minWidth: '33%' },
  share: { flex: 1 },
});

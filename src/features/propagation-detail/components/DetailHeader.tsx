import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Propagation } from '../../../domain/propagation';
import { useStackNavigation } from '../../../shared/routes';
import { COMPACT_MAX_FONT_SCALE } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';

/** Below this width, "Cutting #123" and most nicknames would be truncated at the title size. */
const MIN_FULL_TITLE_WIDTH = 360;

interface DetailHeaderProps {
  /** Undefined while it is loading, and when it has been deleted. */
  propagation: Propagation | undefined;
  showsNickname: boolean;
  onOpenMenu: () => void;
}

export function DetailHeader({
  propagation,
  showsNickname,
  onOpenMenu,
}: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_TITLE_WIDTH;
  if (!propagation) {
    return <Header leading="back" title={t('detail.fallbackTitle')} />;
  }
  const { id: propagationId, nickname, jarNumber } = propagation;
  const jarNumberTitle = t(isNarrow ? 'common.jarNumber' : 'detail.title', { jarNumber });
  return (
    <Header
      leading="back"
      title={showsNickname ? nickname : jarNumberTitle}
      titleContent={
        showsNickname &&
        isNarrow && (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {nickname}
          </AppText>
        )
      }
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditPropagation', { propagationId })}
          />
          <IconButton icon="dots-horizontal" label={t('common.moreActions')} onPress={onOpenMenu} />
        </>
      }
    />
  );
}

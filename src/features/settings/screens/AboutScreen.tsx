import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../../../app.json';
import type { ScreenProps } from '../../../shared/routes';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Badge } from '../../../shared/ui/Badge';
import { Header } from '../../../shared/ui/Header';
import { Notice } from '../../../shared/ui/Notice';
import { Picture } from '../../../shared/ui/Picture';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { LinkRow } from '../components/LinkRow';
import { RowGroup } from '../components/RowGroup';

const LEGAL_LINKS = [
  { topic: 'privacy', icon: 'shield-lock-outline' },
  { topic: 'terms', icon: 'file-document-outline' },
  { topic: 'credits', icon: 'heart-outline' },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('settings.about.title')} leading="back" />
      <ScreenScrollView>
        <View style={styles.identity}>
          <Picture illustration={{ method: 'water', stage: 'rooting' }} style={styles.appIcon} />
          <AppText role="heading" variant="title">
            {t('common.appName')}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {t('settings.about.tagline')}
          </AppText>
          <Badge label={t('settings.about.version', { version: appConfig.expo.version })} />
        </View>
        <RowGroup>
          {LEGAL_LINKS.map(({ topic, icon }) => (
            <LinkRow
              key={topic}
              icon={icon}
              label={t(`settings.legal.${topic}.title`)}
              onPress={() => navigation.navigate('LegalText', { topic })}
            />
          ))}
        </RowGroup>
        <Notice icon="cellphone-lock" message={t('settings.about.summary')} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  appIcon: { width: 112, height: 112, borderRadius: RADIUS.card },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FREE_PROPAGATION_LIMIT } from '../../../domain/entitlement';
import type { ScreenProps } from '../../../shared/routes';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';

export function LegalTextScreen({ navigation, route }: ScreenProps<'LegalText'>): ReactNode {
  const { t } = useTranslation();
  const { title, sections } = t(`settings.legal.${route.params.topic}`, {
    returnObjects: true,
    limit: FREE_PROPAGATION_LIMIT,
  });
  return (
    <Screen>
      <Header title={title} leading="back" />
      <ScreenScrollView>
        {sections.map(({ heading, body }) => (
          <Card key={heading} style={styles.section}>
            <AppText role="heading" variant="cardTitle">
              {heading}
            </AppText>
            <AppText color="secondaryText" selectable>
              {body}
            </AppText>
          </Card>
        ))}
        <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, padding: 20 },
});

import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { readIsPremium } from '../../../commands/premium/entitlement';
import { listRestorePoints } from '../../../database/restorePointRepository';
import { readSettings } from '../../../database/settingsRepository';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import type { ScreenProps } from '../../../shared/routes';
import { ActionCard } from '../../../shared/ui/ActionCard';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { CreateBackupCard } from '../components/CreateBackupCard';
import { RestoreButton } from '../components/RestoreButton';
import { RestorePointCard } from '../components/RestorePointCard';

const SKELETON_HEIGHTS = [200, 200];

export function BackupScreen({ navigation, route }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const overview = useDatabaseQuery(['backupOverview'], async ({ database, clock }) => ({
    isPremium: await readIsPremium(database, clock),
    settings: await readSettings(database),
    restorePoints: await listRestorePoints(database),
  }));
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToCopies({ nativeEvent }: LayoutChangeEvent): void {
    if (route.params?.scrollsToCopies) {
      scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    }
  }

  return (
    <Screen>
      <Header title={t('backup.title')} leading="back" />
      <QueryContent query={overview} skeletonHeights={SKELETON_HEIGHTS} keepsContentOnError>
        {({ isPremium, settings, restorePoints }) => (
          <ScreenScrollView ref={scrollViewRef}>
            <CreateBackupCard isPremium={isPremium} lastBackupAt={settings.lastBackupAt} />
            <ActionCard
              icon="backup-restore"
              title={t('backup.restore.title')}
              status={t('backup.restore.status')}
              description={t('backup.restore.description')}
            >
              <RestoreButton
                label={t('backup.restore.action')}
                onRestored={() => navigation.popTo('Tabs', { screen: 'Home' })}
              />
            </ActionCard>
            {restorePoints.length > 0 && (
              <View onLayout={scrollToCopies}>
                <SectionHeading title={t('backup.copies.heading')} />
              </View>
            )}
            {restorePoints.map((restorePoint) => (
              <RestorePointCard key={restorePoint.id} restorePoint={restorePoint} />
            ))}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readIsPremium } from '../../../commands/premium/entitlement';
import { countPropagations } from '../../../database/propagationRepository';
import { readSettings } from '../../../database/settingsRepository';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useStackNavigation } from '../../../shared/routes';
import { Badge } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { TabScrollView } from '../../../shared/ui/TabScrollView';
import { AppearanceRow } from '../components/AppearanceRow';
import { BackupRows } from '../components/BackupRows';
import { DeleteAllRow } from '../components/DeleteAllRow';
import { DiagnosticsRow } from '../components/DiagnosticsRow';
import { LinkRow } from '../components/LinkRow';
import { ReminderRows } from '../components/ReminderRows';
import { RowGroup } from '../components/RowGroup';
import { SubscriptionCard } from '../components/SubscriptionCard';

const SKELETON_HEIGHTS = [82, 152, 202, 58, 58];

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const overview = useDatabaseQuery(['settingsOverview'], async ({ database, clock }) => ({
    settings: await readSettings(database),
    isPremium: await readIsPremium(database, clock),
    propagationCount: await countPropagations(database),
  }));
  const premiumBadge = <Badge icon="crown-outline" label={t('common.premium')} />;
  // A database with a damaged table still opens, so the start-up screen does not offer this.
  const restoreButton = (
    <Button
      variant="secondary"
      label={t('backup.restore.recoveryAction')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <QueryContent query={overview} skeletonHeights={SKELETON_HEIGHTS} errorAction={restoreButton}>
        {({ settings, isPremium, propagationCount }) => (
          <TabScrollView>
            <SubscriptionCard isPremium={isPremium} propagationCount={propagationCount} />
            <RowGroup title={t('settings.preferences')}>
              <ReminderRows
                reminderTime={{ hour: settings.reminderHour, minute: settings.reminderMinute }}
              />
              <AppearanceRow appearance={settings.appearance} />
            </RowGroup>
            <RowGroup title={t('settings.yourData')}>
              <LinkRow
                icon="table-arrow-right"
                label={t('exporting.title')}
                trailing={isPremium ? undefined : premiumBadge}
                onPress={() => navigation.navigate(isPremium ? 'Export' : 'Paywall')}
              />
              <BackupRows lastBackupAt={settings.lastBackupAt} />
              <DiagnosticsRow diagnosticsOn={settings.diagnosticsOn} />
            </RowGroup>
            <RowGroup>
              <LinkRow
                icon="information-outline"
                label={t('settings.about.title')}
                onPress={() => navigation.navigate('About')}
              />
            </RowGroup>
            <RowGroup>
              <DeleteAllRow />
            </RowGroup>
          </TabScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

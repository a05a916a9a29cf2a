import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readIsPremium } from '../../../commands/premium/entitlement';
import { hasAnyPhoto } from '../../../database/exportQueries';
import { countPropagations } from '../../../database/propagationRepository';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useStackNavigation } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { Header } from '../../../shared/ui/Header';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { MessageState } from '../../../shared/ui/states/MessageState';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { CsvExportCard } from '../components/CsvExportCard';
import { PhotoExportCard } from '../components/PhotoExportCard';

const SKELETON_HEIGHTS = [210, 190];

interface ExportSummary {
  isPremium: boolean;
  propagationCount: number;
  hasPhotos: boolean;
}

function ExportContent({ isPremium, propagationCount, hasPhotos }: ExportSummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  if (!isPremium) {
    return (
      <MessageState
        icon="crown-outline"
        title={t('exporting.locked.title')}
        message={t('exporting.locked.message')}
      >
        <Button
          label={t('exporting.locked.action')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </MessageState>
    );
  }
  if (propagationCount === 0 && !hasPhotos) {
    return (
      <MessageState
        illustration={{ method: 'water', stage: 'cutting' }}
        title={t('exporting.empty.title')}
        message={t('exporting.empty.message')}
      >
        <Button
          variant="secondary"
          label={t('common.goBack')}
          onPress={() => navigation.goBack()}
        />
      </MessageState>
    );
  }
  return (
    <ScreenScrollView>
      <CsvExportCard propagationCount={propagationCount} />
      <PhotoExportCard />
      <Notice
        message={t('exporting.backupHint')}
        action={
          <Button
            variant="link"
            label={t('exporting.backupAction')}
            onPress={() => navigation.navigate('Backup')}
          />
        }
      />
    </ScreenScrollView>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = useDatabaseQuery(['exportSummary'], async ({ database, clock }) => ({
    isPremium: await readIsPremium(database, clock),
    propagationCount: await countPropagations(database),
    hasPhotos: await hasAnyPhoto(database),
  }));
  return (
    <Screen>
      <Header title={t('exporting.title')} leading="back" />
      <QueryContent query={summaryQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {(summary) => <ExportContent {...summary} />}
      </QueryContent>
    </Screen>
  );
}

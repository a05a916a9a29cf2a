import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportCsv } from '../../../commands/export/exportCsv';
import { getUserMessage } from '../../../commands/UserFacingError';
import { useCommand } from '../../../shared/hooks/useCommand';
import { ActionCard } from '../../../shared/ui/ActionCard';
import { Button } from '../../../shared/ui/Button';
import { Notice } from '../../../shared/ui/Notice';

export function CsvExportCard({ propagationCount }: { propagationCount: number }): ReactNode {
  const { t } = useTranslation();
  const csvExport = useCommand(exportCsv, { playsHaptic: false });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function startExport(): void {
    setErrorMessage(null);
    csvExport.run(undefined, {
      onError: (error) => setErrorMessage(getUserMessage(error, t('exporting.failed'))),
    });
  }

  return (
    <ActionCard
      icon="table-large"
      title={t('exporting.csv.title')}
      status={t('exporting.csv.summary', { count: propagationCount })}
      description={t('exporting.csv.description')}
    >
      {errorMessage !== null && <Notice message={errorMessage} isError />}
      <Button
        icon="tray-arrow-up"
        label={t('exporting.csv.action')}
        isBusy={csvExport.isPending}
        onPress={startExport}
      />
    </ActionCard>
  );
}

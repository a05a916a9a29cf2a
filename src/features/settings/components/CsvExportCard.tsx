import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportCsv } from '../../../commands/export/exportCsv';
import { getUserMessage } from '../../../commands/UserFacingError';
import { useCommand } from '../../../shared/hooks/useCommand';
import { Notice } from '../../../shared/ui/Notice';
import { ExportCard } from './ExportCard';

export function CsvExportCard({ propagationCount }: { propagationCount: number }): ReactNode {
  const { t } = useTranslation();
  const csvExport = useCommand(exportCsv);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function startExport(): void {
    setErrorMessage(null);
    csvExport.run(undefined, {
      onError: (error) => setErrorMessage(getUserMessage(error, t('exporting.failed'))),
    });
  }

  return (
    <ExportCard
      format="csv"
      itemCount={propagationCount}
      isBusy={csvExport.isPending}
      onExport={startExport}
    >
      {errorMessage !== null && <Notice message={errorMessage} isError />}
    </ExportCard>
  );
}

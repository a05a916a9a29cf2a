import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  advanceStages,
  markPropagationsFailed,
  setLocations,
} from '../../../commands/propagations/bulkChanges';
import { deletePropagations } from '../../../commands/propagations/deletePropagations';
import { useCommand } from '../../../shared/hooks/useCommand';
import { EventDateSheet } from '../../../shared/propagations/EventDateSheet';
import { FailureSheet } from '../../../shared/propagations/FailureSheet';
import { ConfirmDialog } from '../../../shared/ui/overlays/ConfirmDialog';
import { describeBulkResult } from '../describeBulkResult';
import { LocationSheet } from './LocationSheet';

interface PromptProps {
  propagationIds: readonly string[];
  /** Called after the write, with the message that describes its result. */
  onDone: (message: string) => void;
  onClose: () => void;
}

export function AdvancePrompt({ propagationIds, onDone, onClose }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const command = useCommand(advanceStages);
  const count = propagationIds.length;
  return (
    <EventDateSheet
      title={t('home.bulk.advance.title', { count })}
      message={t('home.bulk.advance.message', { count })}
      dateLabel={t('home.bulk.advance.date')}
      confirmLabel={t('home.bulk.advance.confirm')}
      isBusy={command.isPending}
      onConfirm={(date, onError) =>
        command.run(
          { propagationIds, date },
          { onSuccess: (result) => onDone(describeBulkResult('advance', result)), onError },
        )
      }
      onClose={onClose}
    />
  );
}

export function FailurePrompt({ propagationIds, onDone, onClose }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const command = useCommand(markPropagationsFailed);
  return (
    <FailureSheet
      title={t('home.bulk.fail.title', { count: propagationIds.length })}
      isBusy={command.isPending}
      onConfirm={(failure, onError) =>
        command.run(
          { propagationIds, ...failure },
          { onSuccess: (result) => onDone(describeBulkResult('fail', result)), onError },
        )
      }
      onClose={onClose}
    />
  );
}

export function LocationPrompt({ propagationIds, onDone, onClose }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const command = useCommand(setLocations);
  const count = propagationIds.length;

  function reportLocation(location: string | null): void {
    onDone(
      location === null
        ? t('home.bulk.location.removed', { count })
        : t('home.bulk.location.done', { count, location }),
    );
  }

  return (
    <LocationSheet
      title={t('home.bulk.location.title', { count })}
      isBusy={command.isPending}
      onConfirm={(location, onError) =>
        command.run({ propagationIds, location }, { onSuccess: reportLocation, onError })
      }
      onClose={onClose}
    />
  );
}

export function DeletionPrompt({ propagationIds, onDone, onClose }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const command = useCommand(deletePropagations);
  const count = propagationIds.length;
  return (
    <ConfirmDialog
      title={t('home.bulk.delete.title', { count })}
      message={t('home.bulk.delete.message', { count })}
      confirmLabel={t('home.bulk.delete.confirm', { count })}
      isDestructive
      isBusy={command.isPending}
      onConfirm={() =>
        command.run(propagationIds, {
          onSuccess: () => onDone(t('home.bulk.delete.done', { count })),
        })
      }
      onCancel={onClose}
    />
  );
}

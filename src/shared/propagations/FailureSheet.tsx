import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../commands/propagations/markFailed';
import { FAILURE_REASONS, type FailureReason } from '../../domain/propagation';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/form/Field';
import { EventDateSheet, type ShowError } from './EventDateSheet';

interface FailureSheetProps {
  title: string;
  isBusy: boolean;
  onConfirm: (failure: Failure, showError: ShowError) => void;
  onClose: () => void;
}

/** Asks for the date of a failure and, optionally, its reason. */
export function FailureSheet({ onConfirm, ...sheetProps }: FailureSheetProps): ReactNode {
  const { t } = useTranslation();
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);
  return (
    <EventDateSheet
      {...sheetProps}
      message={t('propagation.failure.message')}
      dateLabel={t('propagation.failure.date')}
      confirmLabel={t('propagation.failure.confirm')}
      isDestructive
      onConfirm={(failedDate, showError) => onConfirm({ failedDate, failureReason }, showError)}
    >
      <Field label={t('propagation.failure.reason')}>
        <ChipGroup>
          {FAILURE_REASONS.map((reason) => (
            <Chip
              key={reason}
              role="radio"
              label={t(`propagation.failureReasons.${reason}`)}
              isSelected={reason === failureReason}
              onPress={() => setFailureReason(reason === failureReason ? null : reason)}
            />
          ))}
        </ChipGroup>
      </Field>
    </EventDateSheet>
  );
}

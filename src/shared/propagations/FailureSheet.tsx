import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../commands/propagations/markFailed';
import { FAILURE_REASONS } from '../../domain/propagation';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/form/Field';
import { EventDateSheet, type ShowError } from './EventDateSheet';

interface FailureSheetProps {
  title: string;
  /** The failure to correct. Without one, the sheet records a failure. */
  storedFailure?: Failure | null;
  isBusy: boolean;
  onConfirm: (failure: Failure, showError: ShowError) => void;
  onClose: () => void;
}

/** Asks for the date of a failure and, optionally, its reason. */
export function FailureSheet({
  storedFailure,
  onConfirm,
  ...sheetProps
}: FailureSheetProps): ReactNode {
  const { t } = useTranslation();
  const [failureReason, setFailureReason] = useState(storedFailure?.failureReason ?? null);
  return (
    <EventDateSheet
      {...sheetProps}
      message={storedFailure ? undefined : t('propagation.failure.message')}
      dateLabel={t('propagation.failure.date')}
      initialDate={storedFailure?.failedDate}
      confirmLabel={t(storedFailure ? 'common.save' : 'propagation.failure.confirm')}
      isDestructive={!storedFailure}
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

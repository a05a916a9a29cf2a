import type { ReactNode } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CreatePropagationsInput } from '../../../commands/propagations/createPropagations';
import { getDefaultNickname } from '../../../commands/propagations/propagationFields';
import { BATCH_SIZE, buildBatchNickname } from '../../../domain/batch';
import { useRemainingSlots } from '../../../shared/hooks/useRemainingSlots';
import { useStackNavigation } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { StepperField } from '../../../shared/ui/form/StepperField';
import { Notice } from '../../../shared/ui/Notice';

export function CountField(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<CreatePropagationsInput, 'count'>({ name: 'count' });
  return (
    <StepperField
      {...BATCH_SIZE}
      label={t('form.count')}
      value={field.value}
      valueText={String(field.value)}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

/** Offers the Paywall when the count exceeds the free limit, or else previews a batch's names. */
export function BatchNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const remainingSlots = useRemainingSlots().data ?? Infinity;
  const { control, clearErrors } = useFormContext<CreatePropagationsInput>();
  const { errors } = useFormState({ control, name: 'count' });
  const [count, typedNickname, species, speciesKey] = useWatch({
    control,
    name: ['count', 'nickname', 'species', 'speciesKey'],
  });

  function openPaywall(): void {
    clearErrors('count');
    navigation.navigate('Paywall');
  }

  if (count > remainingSlots) {
    const paywallButton = (
      <Button
        variant="secondary"
        icon="crown"
        label={t('form.freeLimit.action')}
        onPress={openPaywall}
      />
    );
    const message = t('form.freeLimit.slotsLeft', { count: remainingSlots });
    // After a refused save, the error of `CountField` already gives the remaining slots.
    return errors.count ? paywallButton : <Notice message={message} action={paywallButton} />;
  }

  const nickname = typedNickname.trim() || getDefaultNickname(species, speciesKey);
  if (count === 1 || nickname === '') {
    return null;
  }
  const first = buildBatchNickname(nickname, 0, count);
  const last = buildBatchNickname(nickname, count - 1, count);
  return <Notice icon="tag-multiple-outline" message={t('form.batchHint', { first, last })} />;
}

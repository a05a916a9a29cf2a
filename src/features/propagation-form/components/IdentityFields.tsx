import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  getDefaultNickname,
  type PropagationFields,
} from '../../../commands/propagations/propagationFields';
import { PhotoField } from '../../../shared/photos/PhotoField';
import { SpeciesField } from '../../../shared/species/SpeciesField';
import { useSpeciesController } from '../../../shared/species/useSpeciesController';
import { FormTextField } from './FormTextField';

/** The photo, species and nickname. */
export function IdentityFields(): ReactNode {
  const { t } = useTranslation();
  const speciesController = useSpeciesController();
  const photo = useController<PropagationFields, 'pickedPhoto'>({ name: 'pickedPhoto' }).field;
  const { species, speciesKey } = speciesController.value;
  return (
    <>
      <SpeciesField
        {...speciesController}
        leading={<PhotoField pickedPhoto={photo.value} onChange={photo.onChange} />}
      />
      <FormTextField
        name="nickname"
        label={t('form.nickname')}
        placeholder={getDefaultNickname(species, speciesKey) || t('form.nicknamePlaceholder')}
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}

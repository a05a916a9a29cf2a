import { type RefCallBack, useController } from 'react-hook-form';
import type { SpeciesIdentity } from '../../domain/species';

interface SpeciesController {
  value: SpeciesIdentity;
  onChange: (value: SpeciesIdentity) => void;
  error: string | undefined;
  ref: RefCallBack;
}

/** Treats `species` and `speciesKey` as one form value, because they always change together. */
export function useSpeciesController(): SpeciesController {
  const text = useController<SpeciesIdentity, 'species'>({ name: 'species' });
  const key = useController<SpeciesIdentity, 'speciesKey'>({ name: 'speciesKey' });
  return {
    value: { species: text.field.value, speciesKey: key.field.value },
    onChange({ species, speciesKey }) {
      key.field.onChange(speciesKey);
      text.field.onChange(species);
    },
    error: text.fieldState.error?.message,
    ref: text.field.ref,
  };
}

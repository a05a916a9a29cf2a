import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { PropagationFields } from '../../../commands/propagations/propagationFields';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { BestMethodInsight } from '../../../shared/insights/BestMethodInsight';

const DEBOUNCE_MILLISECONDS = 300;

/** The best method for the form's species, read once typing pauses. */
export function SpeciesInsight(): ReactNode {
  const { control } = useFormContext<PropagationFields>();
  const [species, speciesKey] = useWatch({ control, name: ['species', 'speciesKey'] });
  const debouncedSpecies = useDebouncedValue(species, DEBOUNCE_MILLISECONDS);
  const debouncedKey = useDebouncedValue(speciesKey, DEBOUNCE_MILLISECONDS);
  return <BestMethodInsight species={debouncedSpecies} speciesKey={debouncedKey} />;
}

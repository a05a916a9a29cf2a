import type { Descendant } from '../../../domain/familyTree';
import { useStackNavigation } from '../../../shared/routes';

/** Pushes the record's page, so that Back returns through every relative that was opened. */
export function useOpenRecord(): (recordType: Descendant['recordType'], id: string) => void {
  const navigation = useStackNavigation();
  return (recordType, id) => {
    // The screen has lost the focus by the second tap of a double tap.
    if (!navigation.isFocused()) {
      return;
    }
    if (recordType === 'plant') {
      navigation.push('PlantDetail', { plantId: id });
    } else {
      navigation.push('PropagationDetail', { propagationId: id });
    }
  };
}

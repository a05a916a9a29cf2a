import { type StackParamList, useStackNavigation } from '../routes';
import { useRemainingSlots } from './useRemainingSlots';

/** Every Add entry point uses this: at the free limit it opens the Paywall instead of the form. */
export function useOpenAddPropagation(): (params?: StackParamList['AddPropagation']) => void {
  const navigation = useStackNavigation();
  const remainingSlots = useRemainingSlots();
  return (params) => {
    if (remainingSlots.data === 0) {
      navigation.navigate('Paywall');
    } else {
      navigation.navigate('AddPropagation', params);
    }
  };
}

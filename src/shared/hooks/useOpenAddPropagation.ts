import { readRemainingSlots } from '../../commands/premium/entitlement';
import { type StackParamList, useStackNavigation } from '../routes';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Every Add entry point uses this: at the free limit it opens the Paywall instead of the form. */
export function useOpenAddPropagation(): (params?: StackParamList['AddPropagation']) => void {
  const navigation = useStackNavigation();
  const remainingSlots = useDatabaseQuery(['remainingSlots'], ({ database, clock }) =>
    readRemainingSlots(database, clock),
  );
  return (params) => {
    if (remainingSlots.data === 0) {
      navigation.navigate('Paywall');
    } else {
      navigation.navigate('AddPropagation', params);
    }
  };
}

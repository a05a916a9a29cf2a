import { getLocalDate, type Timestamp } from '../../domain/localTime';
import { useAppContext } from './useAppContext';
import { useFormatter } from './useFormatter';

/** Returns a function that formats the local date of a timestamp, such as "21 Dec". */
export function useTimestampFormatter(): (timestamp: Timestamp) => string {
  const { clock } = useAppContext();
  const { formatDate } = useFormatter();
  return (timestamp) => formatDate(getLocalDate(Date.parse(timestamp), clock));
}

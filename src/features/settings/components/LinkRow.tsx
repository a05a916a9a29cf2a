import type { ReactNode } from 'react';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow, type ListRowProps } from '../../../shared/ui/ListRow';

/** A row that opens another screen. */
export function LinkRow({
  trailing = <Icon name="chevron-right" color="secondaryText" />,
  ...rowProps
}: ListRowProps): ReactNode {
  return <ListRow {...rowProps} trailing={trailing} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { MessageState } from './MessageState';
import { Skeleton } from './Skeleton';

const LIST_SKELETON_HEIGHTS = [98, 98, 98, 98, 98];

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeletonHeights?: readonly number[];
  /** For a form: a failed refresh must not unmount it and discard what the user typed. */
  keepsContentOnError?: boolean;
  /** A button under "Try again". */
  errorAction?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading and error states, and otherwise its data. */
export function QueryContent<Data>({
  query,
  skeletonHeights = LIST_SKELETON_HEIGHTS,
  keepsContentOnError = false,
  errorAction,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined && (!query.isError || keepsContentOnError)) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <MessageState
        icon="alert-circle-outline"
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}
      >
        <Button label={t('common.tryAgain')} onPress={query.refetch} />
        {errorAction}
      </MessageState>
    );
  }
  return <Skeleton blockHeights={skeletonHeights} />;
}

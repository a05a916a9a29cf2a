import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AppContext } from '../../../commands/AppContext';
import { getCurrentDate } from '../../../commands/currentTime';
import { countBySection, listPropagationPage } from '../../../database/propagationListQueries';
import type { PropagationWithPhoto } from '../../../database/propagationRepository';
import type { ListCriteria, SectionCounts } from '../../../domain/listCriteria';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import { buildListRows, type HomeListRow } from '../listRows';

const QUERY_NAME = 'propagationList';
const FIRST_PAGE_SIZE = 20;
/** Larger than the first, because every loaded page is read again after a write. */
const PAGE_SIZE = 60;

interface ListPage {
  propagations: PropagationWithPhoto[];
  nextOffset: number | null;
  /** Only the first page has one. */
  summary: { criteria: ListCriteria; counts: SectionCounts } | null;
}

export interface ListContent {
  /** The criteria that produced `rows`, which lag behind the requested ones during a read. */
  criteria: ListCriteria;
  rows: HomeListRow[];
  /** Includes the pages that are not loaded. */
  matchCount: number;
}

async function readPage(
  { database, clock }: AppContext,
  criteria: ListCriteria,
  offset: number,
): Promise<ListPage> {
  const today = getCurrentDate(clock);
  const isFirstPage = offset === 0;
  const limit = isFirstPage ? FIRST_PAGE_SIZE : PAGE_SIZE;
  const propagations = await listPropagationPage(database, criteria, today, { offset, limit });
  const counts = isFirstPage ? await countBySection(database, criteria, today) : null;
  return {
    propagations,
    nextOffset: propagations.length === limit ? offset + limit : null,
    summary: counts && { criteria, counts },
  };
}

function buildListContent({ pages }: InfiniteData<ListPage>): ListContent {
  const summary = pages[0]?.summary;
  if (!summary) {
    throw new Error('the first page of the list has no summary');
  }
  const propagations = pages.flatMap((page) => page.propagations);
  return {
    criteria: summary.criteria,
    rows: buildListRows(propagations, summary.counts),
    matchCount: Object.values(summary.counts).reduce((sum, count) => sum + count, 0),
  };
}

export function usePropagationList(criteria: ListCriteria): UseInfiniteQueryResult<ListContent> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: [QUERY_NAME, criteria],
    queryFn: ({ pageParam }) => readPage(context, criteria, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: buildListContent,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    // The loaded pages, and so the scroll position, survive a long visit to another screen.
    gcTime: Infinity,
  });

  // Drops the pages of earlier criteria, so that a return to them reads only the first page.
  useEffect(() => {
    const currentHash = hashKey([QUERY_NAME, criteria]);
    queryClient.removeQueries({
      queryKey: [QUERY_NAME],
      predicate: ({ queryHash }) => queryHash !== currentHash,
    });
  }, [criteria, queryClient]);

  return query;
}

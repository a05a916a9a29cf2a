import type { Method, Stage } from './propagation';

export const LIST_SEGMENTS = ['all', 'due', 'rooted', 'finished'] as const;
/** In list order. Every propagation is in exactly one. */
export const LIST_SECTIONS = ['needsWater', 'comingUp', 'growing', 'finished'] as const;

export type ListSegment = (typeof LIST_SEGMENTS)[number];
export type ListSection = (typeof LIST_SECTIONS)[number];
export type SectionCounts = Record<ListSection, number>;

/** A propagation matches when it has one of the values of each filter that is not empty. */
export interface ListFilters {
  stages: readonly Stage[];
  methods: readonly Method[];
  locations: readonly string[];
}

export interface ListCriteria {
  segment: ListSegment;
  filters: ListFilters;
  searchQuery: string;
}

export const EMPTY_FILTERS: ListFilters = { stages: [], methods: [], locations: [] };

export const DEFAULT_LIST_CRITERIA: ListCriteria = {
  segment: 'all',
  filters: EMPTY_FILTERS,
  searchQuery: '',
};

export function countActiveFilters({ stages, methods, locations }: ListFilters): number {
  return stages.length + methods.length + locations.length;
}

export function hasSearchOrFilters({ filters, searchQuery }: ListCriteria): boolean {
  return searchQuery.trim() !== '' || countActiveFilters(filters) > 0;
}

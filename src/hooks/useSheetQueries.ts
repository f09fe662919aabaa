import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { SheetSummary } from '../domain/sheetSummary';
import { useStorage } from '../providers/StorageProvider';
import { countSheets, listRecentValues, listSheets } from '../storage/sheetListRepository';
import type { SheetFilter, StatusCounts } from '../storage/sheetListRepository';

/** The prefix of every query that Records refreshes when it regains focus. */
export const RECORDS_QUERY_KEY = ['records'] as const;

export function useSheetList(filter: SheetFilter): UseInfiniteQueryResult<SheetSummary[]> {
  const { database } = useStorage();
  return useInfiniteQuery({
    queryKey: [...RECORDS_QUERY_KEY, 'list', filter],
    queryFn: ({ pageParam }) => database.read((orm) => listSheets(orm, filter, pageParam)),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.summaries),
    placeholderData: keepPreviousData,
  });
}

export function useStatusCounts(search: string): UseQueryResult<StatusCounts> {
  const { database } = useStorage();
  return useQuery({
    queryKey: [...RECORDS_QUERY_KEY, 'counts', search],
    queryFn: () => database.read((orm) => countSheets(orm, search)),
    placeholderData: keepPreviousData,
  });
}

export function useRecentValues(field: 'site' | 'client'): UseQueryResult<string[]> {
  const { database } = useStorage();
  return useQuery({
    queryKey: ['recentValues', field],
    queryFn: () => database.read((orm) => listRecentValues(orm, field)),
  });
}

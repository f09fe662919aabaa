import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { refreshLinks, type LinkFailure } from '../api/linkOperations';
import { isPublished, type Link } from '../domain/link';
import { useStorage } from '../providers/StorageProvider';
import {
  ALL_LINKS,
  listLinks,
  listSheetLinks,
  type HandoverLink,
  type LinkScope,
} from '../storage/linkRepository';

const QUERY_KEY = ['handovers', 'links'];

/** Returns every published link. Cards share one query, so they mount at their full height. */
export function useLinks(): Link[] {
  const { database } = useStorage();
  const { data = [] } = useQuery({
    queryKey: QUERY_KEY,
    async queryFn() {
      const links = await database.read((orm) => listLinks(orm, ALL_LINKS));
      return links.filter(isPublished);
    },
    staleTime: Infinity,
  });
  return data;
}

export function useSheetLinks(sheetId: string): HandoverLink[] {
  const { database } = useStorage();
  const { data = [] } = useQuery({
    queryKey: [...QUERY_KEY, sheetId],
    queryFn: () => database.read((orm) => listSheetLinks(orm, sheetId)),
  });
  return data;
}

/** Returns the function to call after a change to the stored links. */
export function useInvalidateLinks(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

/** Asks the servers for the state of the links of `scope`, on mount and on each refetch. */
export function useLinkRefresh(scope: LinkScope): UseQueryResult<LinkFailure[]> {
  const { database } = useStorage();
  const invalidateLinks = useInvalidateLinks();
  return useQuery({
    queryKey: ['linkRefresh', scope],
    queryFn: () => refreshLinks(database, scope).finally(invalidateLinks),
  });
}

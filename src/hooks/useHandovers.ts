import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LogEntry, PackSheet } from '../domain/handover';
import { useStorage } from '../providers/StorageProvider';
import { useServices } from '../providers/ServicesProvider';
import { deleteSharedFiles } from '../export/sharedFiles';
import {
  deletePack,
  listHandovers,
  listPackSheets,
  listRevisionEntries,
  type LogCursor,
} from '../storage/handoverRepository';

export function useHandoverLog(): UseInfiniteQueryResult<LogEntry[]> {
  const { database } = useStorage();
  return useInfiniteQuery({
    queryKey: ['handovers', 'log'],
    queryFn: ({ pageParam }) => database.read((orm) => listHandovers(orm, pageParam)),
    initialPageParam: null as LogCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.handovers),
  });
}

export function useRevisions(sheetId: string): UseQueryResult<LogEntry[]> {
  const { database } = useStorage();
  return useQuery({
    queryKey: ['handovers', 'revisions', sheetId],
    queryFn: () => database.read((orm) => listRevisionEntries(orm, sheetId)),
  });
}

export function usePackSheets(sheetIds: string[]): UseQueryResult<PackSheet[]> {
  const { database } = useStorage();
  return useQuery({
    queryKey: ['sheets', 'pack', sheetIds],
    queryFn: () => database.read((orm) => listPackSheets(orm, sheetIds)),
  });
}

export function useDeletePack(): UseMutationResult<void, Error, string> {
  const { fileSystem } = useServices();
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(packId) {
      await deletePack(storage, packId);
      await deleteSharedFiles(fileSystem);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['handovers'] }),
  });
}

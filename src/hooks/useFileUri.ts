import { useQuery } from '@tanstack/react-query';

import { useStorage } from '../providers/StorageProvider';

/** Returns the URI of a stored file: undefined while loading, null if the file is missing. */
export function useFileUri(path: string): string | null | undefined {
  const { documents } = useStorage();
  const { data, isError } = useQuery({
    queryKey: ['fileUri', path],
    queryFn: async () => ((await documents.hasFile(path)) ? documents.getUri(path) : null),
    staleTime: Infinity,
  });
  return isError ? null : data;
}

import { sql } from 'drizzle-orm';

import { DIRECTORIES, RECOVERY_DIRECTORY, type Storage } from './storage';

/** In bytes. */
export type StorageUsage = Record<'sheets' | 'photos' | 'pdfs' | 'recovery', number>;

export async function measureStorageUsage({ database, documents }: Storage): Promise<StorageUsage> {
  const [row] = await database.read((orm) =>
    orm.values<[number]>(
      sql`select page_count * page_size from pragma_page_count, pragma_page_size`,
    ),
  );
  const logoByteCount = await documents.getDirectoryByteCount(DIRECTORIES.logos);
  return {
    sheets: (row?.[0] ?? 0) + logoByteCount,
    photos: await documents.getDirectoryByteCount(DIRECTORIES.photos),
    pdfs: await documents.getDirectoryByteCount(DIRECTORIES.handovers),
    recovery: await documents.getDirectoryByteCount(RECOVERY_DIRECTORY),
  };
}

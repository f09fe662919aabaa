import { createTimestamp } from '../../domain/time';
import type { Services } from '../../services/services';
import { formatTrailer, HEADER, listChunks } from './archiveFormat';
import type { ByteRange, ManifestEntry } from './archiveFormat';

type ReadChunk = (chunk: ByteRange) => Promise<Uint8Array>;

export interface ArchiveWriter {
  addSegment(bytes: Uint8Array): Promise<void>;
  addFile(path: string, byteCount: number, readChunk: ReadChunk): Promise<void>;
}

function sliceChunk(bytes: Uint8Array, { offset, byteCount }: ByteRange): Uint8Array {
  return bytes.slice(offset, offset + byteCount);
}

/** Writes an archive of the entries that `addEntries` adds. If that throws, no file is left. */
export function writeArchive(
  { cryptography, fileSystem }: Services,
  cachePath: string,
  addEntries: (writer: ArchiveWriter) => Promise<void>,
): Promise<void> {
  return fileSystem.cache.writeStream(cachePath, async (append) => {
    const encoder = new TextEncoder();
    const entries: ManifestEntry[] = [];

    async function addEntry(
      path: string | null,
      byteCount: number,
      readChunk: ReadChunk,
    ): Promise<void> {
      const chunkHashes: string[] = [];
      for (const chunk of listChunks(byteCount)) {
        const bytes = await readChunk(chunk);
        if (bytes.length !== chunk.byteCount) {
          throw new Error(`${path} is shorter than byteCount ${byteCount}`);
        }
        chunkHashes.push(await cryptography.computeSha256(bytes));
        await append(bytes);
      }
      entries.push({ path, byteCount, chunkHashes });
    }

    await append(encoder.encode(HEADER));
    await addEntries({
      addSegment: (bytes) =>
        addEntry(null, bytes.length, async (chunk) => sliceChunk(bytes, chunk)),
      addFile: addEntry,
    });

    const manifest = encoder.encode(JSON.stringify({ createdAt: createTimestamp(), entries }));
    for (const chunk of listChunks(manifest.length)) await append(sliceChunk(manifest, chunk));
    const trailer = formatTrailer(manifest.length, await cryptography.computeSha256(manifest));
    await append(encoder.encode(trailer));
  });
}

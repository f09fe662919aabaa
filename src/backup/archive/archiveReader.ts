import type { Timestamp } from '../../domain/time';
import type { AppendBytes, FileStore } from '../../services/fileSystem/fileSystem';
import type { Services } from '../../services/services';
import { BackupError } from '../backupJob';
import * as format from './archiveFormat';
import type { ByteRange, ManifestEntry } from './archiveFormat';

/** Bounds what is read into memory whole: the manifest, a segment, or a PDF under repair. */
const MAX_BUFFER_BYTE_COUNT = 256 * 1024 * 1024;

export type ArchiveEntry = ManifestEntry & ByteRange;

export interface Archive {
  createdAt: Timestamp;
  segments: ArchiveEntry[];
  filesByPath: Map<string, ArchiveEntry>;
  /** The size of all entries. */
  byteCount: number;
  /** Passes each chunk to `append` after verifying its checksum. */
  streamEntry(entry: ArchiveEntry, append: AppendBytes): Promise<void>;
}

/** Joins the chunks that `writeContents` appends. */
async function collectBytes(
  byteCount: number,
  writeContents: (append: AppendBytes) => Promise<void>,
): Promise<Uint8Array> {
  if (byteCount > MAX_BUFFER_BYTE_COUNT) {
    throw new BackupError('corrupt', `byteCount ${byteCount} exceeds ${MAX_BUFFER_BYTE_COUNT}`);
  }
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  await writeContents(async (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return bytes;
}

export function readEntry(archive: Archive, entry: ArchiveEntry): Promise<Uint8Array> {
  return collectBytes(entry.byteCount, (append) => archive.streamEntry(entry, append));
}

async function verifyHeader(cache: FileStore, path: string): Promise<void> {
  const header = new TextDecoder().decode(await cache.readRange(path, 0, format.HEADER.length));
  const version = Number(format.HEADER_PATTERN.exec(header)?.[1]);
  if (version > format.FORMAT_VERSION) {
    throw new BackupError('newer', `Format version ${version} exceeds ${format.FORMAT_VERSION}`);
  }
  // A file that ends within the header is truncated, which the missing trailer shows.
  if (!format.HEADER.startsWith(header)) throw new BackupError('foreign', 'Unknown header');
}

/** True if a trailer is within the last chunk of a file that does not end with one. */
async function hasTrailingBytes(cache: FileStore, path: string, size: number): Promise<boolean> {
  const offset = Math.max(0, size - format.CHUNK_BYTE_COUNT);
  const tail = await cache.readRange(path, offset, size - offset);
  return format.TRAILER_PATTERN.test(new TextDecoder().decode(tail));
}

async function readManifestBytes(
  services: Services,
  path: string,
  size: number,
): Promise<Uint8Array> {
  const { cache } = services.fileSystem;
  const trailerOffset = Math.max(0, size - format.TRAILER_BYTE_COUNT);
  const trailer = await cache.readRange(path, trailerOffset, format.TRAILER_BYTE_COUNT);
  const match = format.TRAILER_PATTERN.exec(new TextDecoder().decode(trailer));
  if (!match) {
    const reason = (await hasTrailingBytes(cache, path, size)) ? 'corrupt' : 'truncated';
    throw new BackupError(reason, 'The file does not end with a trailer');
  }

  const byteCount = Number(match[1]);
  const offset = trailerOffset - byteCount;
  if (offset < 0) throw new BackupError('corrupt', `Manifest offset ${offset} is negative`);
  const bytes = await collectBytes(byteCount, async (append) => {
    for (const chunk of format.listChunks(byteCount)) {
      await append(await cache.readRange(path, offset + chunk.offset, chunk.byteCount));
    }
  });
  if ((await services.cryptography.computeSha256(bytes)) !== match[2]) {
    throw new BackupError('corrupt', 'The checksum of the manifest differs');
  }
  return bytes;
}

function parseManifest(bytes: Uint8Array): { createdAt: Timestamp; entries: ManifestEntry[] } {
  try {
    return format.manifestSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw new BackupError('corrupt', `Invalid manifest: ${String(error)}`);
  }
}

/** Reads the manifest of the file at `cachePath`. Throws `BackupError` if the file is invalid. */
export async function openArchive(services: Services, cachePath: string): Promise<Archive> {
  const { cache } = services.fileSystem;
  const size = (await cache.getFileByteCount(cachePath)) ?? 0;
  if (size === 0) throw new BackupError('empty', 'The file has 0 bytes');
  await verifyHeader(cache, cachePath);
  const manifestBytes = await readManifestBytes(services, cachePath, size);
  const { createdAt, entries } = parseManifest(manifestBytes);

  const segments: ArchiveEntry[] = [];
  const filesByPath = new Map<string, ArchiveEntry>();
  let offset = format.HEADER.length;
  for (const entry of entries) {
    if (entry.path === null) segments.push({ ...entry, offset });
    else filesByPath.set(entry.path, { ...entry, offset });
    offset += entry.byteCount;
  }
  if (offset + manifestBytes.length + format.TRAILER_BYTE_COUNT !== size) {
    throw new BackupError('corrupt', `The entries do not add up to size ${size}`);
  }

  async function streamEntry(entry: ArchiveEntry, append: AppendBytes): Promise<void> {
    for (const [index, chunk] of format.listChunks(entry.byteCount).entries()) {
      const bytes = await cache.readRange(cachePath, entry.offset + chunk.offset, chunk.byteCount);
      if ((await services.cryptography.computeSha256(bytes)) !== entry.chunkHashes[index]) {
        throw new BackupError('corrupt', `The checksum of chunk ${index} of ${entry.path} differs`);
      }
      await append(bytes);
    }
  }

  const byteCount = format.sumByteCounts(entries);
  return { createdAt, segments, filesByPath, byteCount, streamEntry };
}

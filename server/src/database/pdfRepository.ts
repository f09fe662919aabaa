import { and, eq, exists, isNotNull, lte, ne, or } from 'drizzle-orm';
import type { Database } from './connection.js';
import { handovers, pdfChunks } from './schema.js';

/**
 * Stores PDFs as chunk rows. Each chunk is a statement of its own, so a slow transfer holds neither
 * a pooled connection nor the whole file in memory.
 */
export class PdfRepository {
  constructor(private readonly database: Database) {}

  async writeChunks(
    handoverId: string,
    uploadId: string,
    chunks: AsyncIterable<Buffer>,
  ): Promise<void> {
    let chunkIndex = 0;
    for await (const data of chunks) {
      await this.database.insert(pdfChunks).values({ handoverId, uploadId, chunkIndex, data });
      chunkIndex += 1;
    }
  }

  /** Throws if the PDF is deleted before `sizeBytes` have been read. */
  async *readChunks(uploadId: string, sizeBytes: number): AsyncGenerator<Buffer, void> {
    for (let chunkIndex = 0, offset = 0; offset < sizeBytes; chunkIndex += 1) {
      const [chunk] = await this.database
        .select({ data: pdfChunks.data })
        .from(pdfChunks)
        .where(and(eq(pdfChunks.uploadId, uploadId), eq(pdfChunks.chunkIndex, chunkIndex)));
      if (!chunk) throw new Error(`Chunk ${chunkIndex} of upload ${uploadId} does not exist`);
      offset += chunk.data.length;
      yield chunk.data;
    }
  }

  async deleteByUploadId(uploadId: string): Promise<void> {
    await this.database.delete(pdfChunks).where(eq(pdfChunks.uploadId, uploadId));
  }

  async deleteByHandoverId(handoverId: string): Promise<void> {
    await this.database.delete(pdfChunks).where(eq(pdfChunks.handoverId, handoverId));
  }

  /** Deletes the chunks of expired and revoked handovers, and those of superseded uploads. */
  async deleteUnreachableChunks(): Promise<void> {
    const isUnreachable = or(
      lte(handovers.expiresAt, new Date()),
      isNotNull(handovers.revokedAt),
      ne(handovers.uploadId, pdfChunks.uploadId),
    );
    const ownerQuery = this.database
      .select({ id: handovers.id })
      .from(handovers)
      .where(and(eq(handovers.id, pdfChunks.handoverId), isUnreachable));
    await this.database.delete(pdfChunks).where(exists(ownerQuery));
  }
}

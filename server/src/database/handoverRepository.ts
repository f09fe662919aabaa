import DataLoader from 'dataloader';
import { and, eq, gt, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { AcknowledgementInput } from '../domain/handover.js';
import { UPLOAD_TIMEOUT_MS } from '../domain/limits.js';
import type { Database } from './connection.js';
import { handovers } from './schema.js';

type HandoverRow = typeof handovers.$inferSelect;
type NewHandover = typeof handovers.$inferInsert;
type LinkLoader = DataLoader<string, HandoverRow | undefined>;

/**
 * Merges the link lookups of one event loop iteration into one prepared query. It caches nothing,
 * so a revocation on any instance takes effect immediately.
 */
function createLinkLoader(database: Database): LinkLoader {
  const query = database
    .select()
    .from(handovers)
    .where(sql`${handovers.linkTokenHash} = any(${sql.placeholder('hashes')})`)
    .prepare('find_handovers_by_link');

  return new DataLoader(
    async (hashes) => {
      const rows = await query.execute({ hashes });
      const rowsByHash = new Map(rows.map((row) => [row.linkTokenHash, row]));
      return hashes.map((hash) => rowsByHash.get(hash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
}

/** Every state change is one conditional UPDATE, so PostgreSQL decides races between instances. */
export class HandoverRepository {
  private readonly linkLoader: LinkLoader;

  constructor(private readonly database: Database) {
    this.linkLoader = createLinkLoader(database);
  }

  async insert(handover: NewHandover): Promise<void> {
    await this.database.insert(handovers).values(handover);
  }

  async findById(id: string): Promise<HandoverRow | undefined> {
    const [row] = await this.database.select().from(handovers).where(eq(handovers.id, id));
    return row;
  }

  findByLinkTokenHash(linkTokenHash: string): Promise<HandoverRow | undefined> {
    return this.linkLoader.load(linkTokenHash);
  }

  /** Returns false if another upload completed first or the handover is no longer active. */
  completeUpload(id: string, uploadId: string): Promise<boolean> {
    return this.updateIfActive(id, { uploadId }, isNull(handovers.uploadId));
  }

  /** Has no effect if the handover is already acknowledged, expired or revoked. */
  async recordAcknowledgement(id: string, input: AcknowledgementInput): Promise<void> {
    const acknowledgement = { ...input, acknowledgedAt: new Date().toISOString() };
    await this.updateIfActive(id, { acknowledgement }, isNull(handovers.acknowledgement));
  }

  /** Has no effect if the handover is already expired or revoked. */
  async markRevoked(id: string): Promise<void> {
    await this.updateIfActive(id, { revokedAt: new Date() });
  }

  /** Deletes the handovers that have no complete upload after UPLOAD_TIMEOUT_MS, with their chunks. */
  async deleteTimedOutUploads(): Promise<void> {
    const cutoff = new Date(Date.now() - UPLOAD_TIMEOUT_MS);
    await this.database
      .delete(handovers)
      .where(and(isNull(handovers.uploadId), lte(handovers.createdAt, cutoff)));
  }

  private async updateIfActive(
    id: string,
    values: Partial<NewHandover>,
    condition?: SQL,
  ): Promise<boolean> {
    const isActive = and(isNull(handovers.revokedAt), gt(handovers.expiresAt, new Date()));
    const { rowCount } = await this.database
      .update(handovers)
      .set(values)
      .where(and(eq(handovers.id, id), isActive, condition));
    return rowCount === 1;
  }
}

import { splitByWeight } from '../domain/batches';
import { hasExpired, isFinal, isPublished, type Link, type LinkState } from '../domain/link';
import type { Database } from '../storage/database';
import { deleteLink, listLinks, updateLinkState, type LinkScope } from '../storage/linkRepository';
import { isTransient, type ApiFailure, type ApiResult } from './apiResult';
import { getHandoverStatus, revokeHandover } from './client';

const CONCURRENT_REQUESTS_PER_SERVER = 4;

/** An unpublished link that is not in this set is left from an upload that failed or was killed. */
export const activeUploadIds = new Set<string>();

export interface LinkFailure {
  link: Link;
  failure: ApiFailure;
}

async function storeResult(
  database: Database,
  link: Link,
  { data, failure }: ApiResult<LinkState>,
): Promise<ApiFailure | undefined> {
  if (failure && failure !== 'notFound') return failure;
  const state: Partial<LinkState> = data ?? { status: hasExpired(link) ? 'expired' : 'missing' };
  await database.write((orm) =>
    isPublished(link) ? updateLinkState(orm, link.id, state) : deleteLink(orm, link.id),
  );
  return undefined;
}

/** A published link stays in the log as revoked. An unpublished one is deleted. */
export async function revokeLink(database: Database, link: Link): Promise<ApiFailure | undefined> {
  return storeResult(database, link, await revokeHandover(link));
}

/** After a transient failure, the remaining links of that server fail with it and send nothing. */
async function processLinks(
  links: Link[],
  operation: (link: Link) => Promise<ApiFailure | undefined>,
): Promise<LinkFailure[]> {
  const failures: LinkFailure[] = [];

  async function processServer(serverUrl: string): Promise<void> {
    const serverLinks = links.filter((link) => link.serverUrl === serverUrl);
    let serverFailure: ApiFailure | undefined;

    async function processLink(link: Link): Promise<void> {
      const failure = serverFailure ?? (await operation(link));
      if (!failure) return;
      failures.push({ link, failure });
      if (isTransient(failure)) serverFailure = failure;
    }

    for (const batch of splitByWeight(serverLinks, CONCURRENT_REQUESTS_PER_SERVER)) {
      await Promise.all(batch.map(processLink));
    }
  }

  await Promise.all([...new Set(links.map((link) => link.serverUrl))].map(processServer));
  return failures;
}

/** Includes the links that expired only by the phone's clock, which may be wrong. */
async function listChangeableLinks(database: Database, scope: LinkScope): Promise<Link[]> {
  const links = await database.read((orm) => listLinks(orm, scope));
  return links.filter((link) => !isFinal(link));
}

/** Returns the links of `scope` that could not be revoked and have yet to expire. */
export async function revokeLinks(database: Database, scope: LinkScope): Promise<LinkFailure[]> {
  const links = await listChangeableLinks(database, scope);
  const failures = await processLinks(links, (link) => revokeLink(database, link));
  return failures.filter(({ link }) => !hasExpired(link));
}

/**
 * Stores the state of each link of `scope`, and revokes abandoned uploads. Returns the published
 * links that could not be checked.
 */
export async function refreshLinks(database: Database, scope: LinkScope): Promise<LinkFailure[]> {
  const links = await listChangeableLinks(database, scope);
  const idleLinks = links.filter((link) => !activeUploadIds.has(link.id));
  const failures = await processLinks(idleLinks, async (link) =>
    isPublished(link)
      ? storeResult(database, link, await getHandoverStatus(link))
      : revokeLink(database, link),
  );
  return failures.filter(({ link }) => isPublished(link));
}

import { and, desc, eq, getTableColumns, notInArray, sql } from 'drizzle-orm';

import type { Handover } from '../domain/handover';
import { FINAL_STATUSES, type Link, type LinkState } from '../domain/link';
import type { Orm } from './database';
import { handovers } from './schema/handovers';
import { links } from './schema/links';

/** Selects the links of one sheet's revisions, or of one handover. */
export interface LinkScope {
  sheetId?: string;
  handoverId?: string;
}

export const ALL_LINKS: LinkScope = {};

/** Returns the links of `scope`, unpublished ones included, the latest first. */
export function listLinks(orm: Orm, { sheetId, handoverId }: LinkScope): Promise<Link[]> {
  return orm
    .select(getTableColumns(links))
    .from(links)
    .innerJoin(handovers, eq(handovers.id, links.handoverId))
    .where(
      and(
        sheetId === undefined ? undefined : eq(handovers.sheetId, sheetId),
        handoverId === undefined ? undefined : eq(links.handoverId, handoverId),
      ),
    )
    .orderBy(desc(links.createdAt));
}

export interface HandoverLink {
  link: Link;
  handover: Handover;
}

/** Returns the links of every revision and pack that holds the sheet, the latest first. */
export function listSheetLinks(orm: Orm, sheetId: string): Promise<HandoverLink[]> {
  return orm
    .select({ link: links, handover: handovers })
    .from(links)
    .innerJoin(handovers, eq(handovers.id, links.handoverId))
    .where(sql`${sheetId} in (select value ->> 'id' from json_each(${handovers.sheets}))`)
    .orderBy(desc(links.createdAt));
}

export async function insertLink(orm: Orm, link: Link): Promise<void> {
  await orm.insert(links).values(link);
}

/** Leaves a final status alone, since a slow status response can arrive after a revocation. */
export async function updateLinkState(
  orm: Orm,
  linkId: string,
  state: Partial<LinkState>,
): Promise<void> {
  await orm
    .update(links)
    .set({ ...state, checkedAt: new Date().toISOString() })
    .where(and(eq(links.id, linkId), notInArray(links.status, [...FINAL_STATUSES])));
}

export async function deleteLink(orm: Orm, linkId: string): Promise<void> {
  await orm.delete(links).where(eq(links.id, linkId));
}

export const LINK_LIFETIME_DAYS = 30;

export const DECISIONS = ['received', 'changesRequested'] as const;

/** The statuses in which a link opens. */
const LIVE_STATUSES = ['awaiting', ...DECISIONS] as const;

/** The statuses that a link never leaves. */
export const FINAL_STATUSES = ['expired', 'revoked'] as const;

export const SERVER_STATUSES = ['uploading', ...LIVE_STATUSES, ...FINAL_STATUSES] as const;

/** A link is `missing` while its server does not know it, as after the loss of its database. */
export const LINK_STATUSES = [...SERVER_STATUSES, 'missing'] as const;
export type LinkStatus = (typeof LINK_STATUSES)[number];

/** ISO 8601 in UTC, as the server sends it: "2027-01-07T23:12:00.000Z". */
export type Instant = string;

export interface Acknowledgement {
  decision: (typeof DECISIONS)[number];
  name: string;
  company: string;
  comment: string;
  acknowledgedAt: Instant;
}

/** The part of a link that its server changes. */
export interface LinkState {
  status: LinkStatus;
  acknowledgement: Acknowledgement | null;
  expiresAt: Instant;
  revokedAt: Instant | null;
}

/** One upload of an issued PDF, with its last known state. */
export interface Link extends LinkState {
  /** Assigned by the server. */
  id: string;
  handoverId: string;
  /** The server that holds the PDF, whichever one Settings names now. */
  serverUrl: string;
  /** The recipient's page. */
  url: string;
  managementToken: string;
  createdAt: Instant;
  /** When the server last reported the state. */
  checkedAt: Instant;
}

export function hasExpired({ expiresAt }: LinkState): boolean {
  return Date.parse(expiresAt) <= Date.now();
}

export function isFinal({ status }: LinkState): boolean {
  return FINAL_STATUSES.some((finalStatus) => finalStatus === status);
}

/** Applies expiry by the phone's clock, so that the status stays right offline. */
export function getCurrentStatus(link: LinkState): LinkStatus {
  return !isFinal(link) && hasExpired(link) ? 'expired' : link.status;
}

export function isLive(link: LinkState): boolean {
  return LIVE_STATUSES.some((status) => status === getCurrentStatus(link));
}

/** False until the server confirms the upload. Until then the link is neither shown nor shared. */
export function isPublished({ status }: LinkState): boolean {
  return status !== 'uploading';
}

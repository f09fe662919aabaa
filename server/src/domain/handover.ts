export const RECOMMENDATIONS = ['accept', 'acceptConditional', 'reject', 'hold'] as const;
export type Recommendation = (typeof RECOMMENDATIONS)[number];

export const DECISIONS = ['received', 'changesRequested'] as const;
export type Decision = (typeof DECISIONS)[number];

export const STATUSES = ['uploading', 'awaiting', ...DECISIONS, 'expired', 'revoked'] as const;
type HandoverStatus = (typeof STATUSES)[number];

export interface ResultCounts {
  pass: number;
  fail: number;
  notTested: number;
  overridden: number;
}

export interface Sheet {
  sheetNumber: string;
  revision: number;
  title: string;
  recommendation: Recommendation | null;
  resultCounts: ResultCounts;
  isIncomplete: boolean;
}

export interface AcknowledgementInput {
  decision: Decision;
  name: string;
  company: string;
  comment: string;
}

export interface Acknowledgement extends AcknowledgementInput {
  /** ISO 8601, in UTC. */
  acknowledgedAt: string;
}

export interface Handover {
  id: string;
  title: string;
  site: string;
  sheets: Sheet[];
  sha256: string;
  sizeBytes: number;
  utcOffsetMinutes: number;
  /** The upload whose chunks form the PDF. Null until an upload has passed verification. */
  uploadId: string | null;
  acknowledgement: Acknowledgement | null;
  createdAt: Date;
  expiresAt: Date;
  revokedAt: Date | null;
}

export function getHandoverStatus(handover: Handover): HandoverStatus {
  if (handover.revokedAt) return 'revoked';
  if (handover.expiresAt.getTime() <= Date.now()) return 'expired';
  if (!handover.uploadId) return 'uploading';
  return handover.acknowledgement?.decision ?? 'awaiting';
}

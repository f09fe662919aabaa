import {
  mdiAlertCircleOutline,
  mdiCheckBold,
  mdiCloseThick,
  mdiCommentEditOutline,
  mdiFileCheckOutline,
  mdiPause,
  mdiProgressAlert,
} from '@mdi/js';
import type { Decision, ResultCounts } from '../domain/handover.js';
import { getSeverity, type Severity, type Verdict } from '../domain/verdict.js';

type Tone = 'pass' | 'fail' | 'warning' | 'primary';

/** A state is always shown as colour, icon and word together. */
export interface Appearance {
  label: string;
  icon: string;
  tone: Tone;
}

export const SEVERITY_APPEARANCES: Record<Severity, Appearance> = {
  accept: { label: 'Accept', icon: mdiCheckBold, tone: 'pass' },
  acceptConditional: {
    label: 'Accept with conditions',
    icon: mdiAlertCircleOutline,
    tone: 'warning',
  },
  incomplete: { label: 'Incomplete', icon: mdiProgressAlert, tone: 'warning' },
  hold: { label: 'Hold', icon: mdiPause, tone: 'warning' },
  reject: { label: 'Reject', icon: mdiCloseThick, tone: 'fail' },
};

/** Received is not green, so that it cannot be mistaken for a pass. */
export const DECISION_APPEARANCES: Record<Decision, Appearance> = {
  received: { label: 'Received', icon: mdiFileCheckOutline, tone: 'primary' },
  changesRequested: { label: 'Changes requested', icon: mdiCommentEditOutline, tone: 'warning' },
};

export const RESULT_LABELS: [keyof ResultCounts, string][] = [
  ['pass', 'Pass'],
  ['fail', 'Fail'],
  ['notTested', 'Not tested'],
  ['overridden', 'Overridden'],
];

/** "Incomplete" replaces the label, while a provisional Reject keeps its tone. */
export function getVerdictAppearance(verdict: Verdict): Appearance {
  const appearance = SEVERITY_APPEARANCES[getSeverity(verdict)];
  return verdict.isIncomplete
    ? { ...SEVERITY_APPEARANCES.incomplete, tone: appearance.tone }
    : appearance;
}

export function formatProvisionalRecommendation({ recommendation }: Verdict): string {
  if (!recommendation) return 'No recommendation yet';
  return `Provisional recommendation: ${SEVERITY_APPEARANCES[recommendation].label}`;
}

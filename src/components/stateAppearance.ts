import type { DefectStatus, Severity } from '../domain/defect';
import type { Result } from '../domain/measurement';
import type { Recommendation } from '../domain/qa';
import type { SheetStatus } from '../domain/sheet';
import { t } from '../i18n';
import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';

/** The word, colour and icon of a state. Spread one into a `Badge` or a choice. */
export interface Appearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const STATUS_APPEARANCE: Record<SheetStatus, Appearance> = {
  draft: { label: t('terms.status.draft'), tone: 'neutral', icon: 'pencil-outline' },
  ready: { label: t('terms.status.ready'), tone: 'primary', icon: 'check-circle-outline' },
  exported: { label: t('terms.status.exported'), tone: 'pass', icon: 'export-variant' },
};

export const RESULT_APPEARANCE: Record<Result, Appearance> = {
  pass: { label: t('terms.result.pass'), tone: 'pass', icon: 'check-bold' },
  fail: { label: t('terms.result.fail'), tone: 'fail', icon: 'close-thick' },
  notTested: { label: t('terms.result.notTested'), tone: 'neutral', icon: 'minus' },
};

export const RECOMMENDATION_APPEARANCE: Record<Recommendation, Appearance> = {
  accept: { label: t('terms.recommendation.accept'), tone: 'pass', icon: 'check-bold' },
  acceptConditional: {
    label: t('terms.recommendation.acceptConditional'),
    tone: 'warning',
    icon: 'alert-circle-outline',
  },
  hold: { label: t('terms.recommendation.hold'), tone: 'warning', icon: 'pause' },
  reject: { label: t('terms.recommendation.reject'), tone: 'fail', icon: 'close-thick' },
};

export const INCOMPLETE_APPEARANCE: Appearance = {
  label: t('terms.incomplete'),
  tone: 'warning',
  icon: 'progress-alert',
};

export const SEVERITY_APPEARANCE: Record<Severity, Appearance> = {
  minor: { label: t('terms.severity.minor'), tone: 'primary', icon: 'information-outline' },
  major: { label: t('terms.severity.major'), tone: 'warning', icon: 'alert-outline' },
  critical: { label: t('terms.severity.critical'), tone: 'fail', icon: 'alert-octagon-outline' },
};

export const DEFECT_STATUS_APPEARANCE: Record<DefectStatus, Appearance> = {
  open: { label: t('terms.defectStatus.open'), tone: 'neutral', icon: 'wrench-outline' },
  rectified: { label: t('terms.defectStatus.rectified'), tone: 'pass', icon: 'check-bold' },
};

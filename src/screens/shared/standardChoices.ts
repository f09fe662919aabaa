import { STANDARDS } from '../../domain/earthLoopLimit';
import { t } from '../../i18n';

export const STANDARD_CHOICES = STANDARDS.map((value) => ({
  value,
  label: t(`terms.standard.${value}`),
}));

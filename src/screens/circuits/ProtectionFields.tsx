import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ChoiceGroup, type Choice } from '../../components/ChoiceGroup';
import { Notice } from '../../components/Notice';
import { NumberField } from '../../components/NumberField';
import { PresetNumberField } from '../../components/PresetNumberField';
import { TextField } from '../../components/TextField';
import { BREAKER_CURVES } from '../../domain/earthLoopLimit';
import type { Protection } from '../../domain/protection';
import { RCD_TYPES } from '../../domain/rcdLimit';
import { deriveDeviceLimit } from '../../domain/readingLimit';
import { useSheetFields } from '../../hooks/useSheetFields';
import { t } from '../../i18n';
import { formatLimitBasis, formatPassLimit } from '../../i18n/formatReading';
import { useEditorActions } from '../../providers/EditorProvider';
import { STANDARD_CHOICES } from '../shared/standardChoices';
import { useRequireStandard } from './useRequireStandard';

const RATINGS_A = [6, 10, 16, 20, 25, 32, 40, 50, 63];
const RCD_RATINGS_MA = [10, 30, 100, 300];

const DEVICE_CHOICES: Choice<Protection['deviceType']>[] = [
  { value: null, label: t('common.none') },
  ...BREAKER_CURVES.map((curve) => ({ value: curve, label: curve })),
  { value: 'other', label: t('common.other') },
];
const RCD_CHOICES: Choice<Protection['rcdType']>[] = [
  { value: null, label: t('common.none') },
  ...RCD_TYPES.map((value) => ({ value, label: t(`terms.rcdType.${value}`) })),
];

interface ProtectionFieldsProps {
  protection: Protection;
  onChange: (protection: Protection) => void;
}

export function ProtectionFields({ protection, onChange }: ProtectionFieldsProps): ReactNode {
  const sheet = useSheetFields('standard', 'voltageV');
  const { updateFields } = useEditorActions();
  const requireStandard = useRequireStandard();
  const deviceLimit = deriveDeviceLimit(protection, sheet);
  const isOtherDevice = protection.deviceType === 'other';

  async function setDeviceType(deviceType: Protection['deviceType']): Promise<void> {
    const isBreaker = deviceType !== null && deviceType !== 'other';
    if (!isBreaker || (await requireStandard())) onChange({ ...protection, deviceType });
  }

  return (
    <>
      <Card>
        <ChoiceGroup
          label={t('circuits.protection.deviceType')}
          showsLabel
          choices={DEVICE_CHOICES}
          minChoiceWidth={47}
          value={protection.deviceType}
          onChange={(deviceType) => void setDeviceType(deviceType)}
        />
        {deviceLimit && (
          <PresetNumberField
            label={t('circuits.protection.rating')}
            unit="A"
            presets={RATINGS_A}
            value={protection.ratingA}
            onChange={(ratingA) => onChange({ ...protection, ratingA })}
          />
        )}
        {isOtherDevice && (
          <>
            <TextField
              label={t('circuits.protection.deviceName')}
              value={protection.deviceName}
              onChange={(deviceName) => onChange({ ...protection, deviceName })}
            />
            <NumberField
              label={t('circuits.protection.earthLoopLimit')}
              suffix="Ω"
              rules={{ isPositive: true }}
              value={protection.earthLoopLimitOhms}
              onChange={(earthLoopLimitOhms) => onChange({ ...protection, earthLoopLimitOhms })}
            />
          </>
        )}
        {deviceLimit && !isOtherDevice && (
          <>
            <ChoiceGroup
              label={t('circuits.protection.sheetStandard')}
              showsLabel
              choices={STANDARD_CHOICES}
              minChoiceWidth={120}
              value={sheet.standard}
              onChange={(standard) => updateFields({ standard })}
            />
            <Notice
              tone={deviceLimit.passLimit ? 'primary' : 'warning'}
              message={t('circuits.protection.derivedLimit', {
                limit: formatPassLimit(deviceLimit.passLimit, 'Ω'),
                basis: formatLimitBasis(deviceLimit),
              })}
            />
          </>
        )}
      </Card>
      <Card>
        <ChoiceGroup
          label={t('circuits.protection.rcdType')}
          showsLabel
          choices={RCD_CHOICES}
          minChoiceWidth={120}
          value={protection.rcdType}
          onChange={(rcdType) => onChange({ ...protection, rcdType })}
        />
        {protection.rcdType !== null && (
          <PresetNumberField
            label={t('circuits.protection.rcdRating')}
            unit="mA"
            presets={RCD_RATINGS_MA}
            value={protection.rcdRatingMa}
            onChange={(rcdRatingMa) => onChange({ ...protection, rcdRatingMa })}
          />
        )}
      </Card>
    </>
  );
}

import { memo, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { PresetNumberField } from '../../components/PresetNumberField';
import { Section } from '../../components/Section';
import type { CircuitDesign } from '../../domain/circuit';
import { PHASE_COUNTS } from '../../domain/conductors';
import { t } from '../../i18n';
import { ProtectionFields } from './ProtectionFields';

const CABLE_SIZES_MM2 = [1, 1.5, 2.5, 4, 6, 10, 16, 25];

const PHASE_CHOICES = PHASE_COUNTS.map((value) => ({
  value,
  label: t(`terms.phaseCount${value}`),
}));

interface CircuitDesignFieldsProps extends CircuitDesign {
  onChange: (changes: Partial<CircuitDesign>) => void;
}

export const CircuitDesignFields = memo(function CircuitDesignFields({
  onChange,
  ...design
}: CircuitDesignFieldsProps): ReactNode {
  return (
    <>
      <Section title={t('circuits.protection.title')}>
        <ProtectionFields
          protection={design.protection}
          onChange={(protection) => onChange({ protection })}
        />
      </Section>
      <Section title={t('circuits.supply')}>
        <Card>
          <ChoiceGroup
            label={t('circuits.phases')}
            choices={PHASE_CHOICES}
            minChoiceWidth={120}
            value={design.phaseCount}
            onChange={(phaseCount) => onChange({ phaseCount })}
          />
          <PresetNumberField
            label={t('circuits.cableSize')}
            unit="mm²"
            presets={CABLE_SIZES_MM2}
            value={design.cableSizeMm2}
            onChange={(cableSizeMm2) => onChange({ cableSizeMm2 })}
          />
        </Card>
      </Section>
    </>
  );
});

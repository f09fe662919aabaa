import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import type { Sheet } from '../../domain/sheet';
import { useShareCsv } from '../../hooks/useShareExports';
import { t } from '../../i18n';
import { useSetting, useSettingsActions } from '../../providers/SettingsProvider';

interface ExportOptionsProps {
  loadSheets: () => Promise<Sheet[]>;
  /** Must cancel a running export, whose PDF would no longer match the switch. */
  onCostsChange: () => void;
}

export function ExportOptions({ loadSheets, onCostsChange }: ExportOptionsProps): ReactNode {
  const includesCostEstimate = useSetting('includesCostEstimate');
  const { updateSettings } = useSettingsActions();
  const csv = useShareCsv(loadSheets);

  return (
    <Section title={t('handover.options.title')}>
      <ListCard>
        <SwitchRow
          icon="calculator-variant-outline"
          title={t('handover.options.costs')}
          subtitle={t('handover.options.costsHint')}
          value={includesCostEstimate}
          onChange={(value) => {
            updateSettings({ includesCostEstimate: value });
            onCostsChange();
          }}
        />
        <ListRow
          icon="file-table-outline"
          title={t('handover.options.csv')}
          subtitle={t(csv.isPending ? 'handover.options.csvBusy' : 'handover.options.csvHint')}
          onPress={() => {
            if (!csv.isPending) csv.mutate();
          }}
        />
      </ListCard>
    </Section>
  );
}

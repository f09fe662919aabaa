import type { ReactNode } from 'react';

import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { useSetting, useSettingsActions } from '../../providers/SettingsProvider';

export function DefaultTechnicianField(): ReactNode {
  const { updateSettings } = useSettingsActions();
  return (
    <TextField
      label={t('settings.defaultTechnician')}
      autoCapitalize="words"
      value={useSetting('defaultTechnician')}
      onChange={(defaultTechnician) => updateSettings({ defaultTechnician })}
    />
  );
}

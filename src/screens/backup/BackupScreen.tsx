import type { ReactNode } from 'react';

import { t } from '../../i18n';
import { StackScreen } from '../shared/StackScreen';

export function BackupScreen(): ReactNode {
  return <StackScreen title={t('settings.backup')} />;
}

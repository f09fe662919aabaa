import type { ReactNode } from 'react';

import { t } from '../../i18n';
import { StackScreen } from '../shared/StackScreen';

export function ServerScreen(): ReactNode {
  return <StackScreen title={t('settings.server')} />;
}

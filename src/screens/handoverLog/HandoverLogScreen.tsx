import type { ReactNode } from 'react';

import { t } from '../../i18n';
import { StackScreen } from '../shared/StackScreen';

export function HandoverLogScreen(): ReactNode {
  return <StackScreen title={t('records.handoverLog')} />;
}

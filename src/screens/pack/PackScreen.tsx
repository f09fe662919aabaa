import type { ReactNode } from 'react';

import { t } from '../../i18n';
import { StackScreen } from '../shared/StackScreen';

export function PackScreen(): ReactNode {
  return <StackScreen title={t('records.selection.createPack')} />;
}

import type { ReactNode } from 'react';

import { Icon } from './Icon';

/** Draws the state of a checkbox row. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? (
    <Icon name="checkbox-marked" size={26} color="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" size={26} color="outline" />
  );
}

import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useIsNarrow } from '../../components/useIsNarrow';
import { t } from '../../i18n';

export function ShareLinkButton(props: { onPress: () => void; isDisabled?: boolean }): ReactNode {
  const icon = useIsNarrow() ? undefined : 'link-variant';
  return <Button {...props} label={t('links.shareAsLink')} icon={icon} variant="tonal" />;
}

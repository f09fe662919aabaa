import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { t } from '../../i18n';

export function ShareLinkButton(props: { onPress: () => void; isDisabled?: boolean }): ReactNode {
  return <Button {...props} label={t('links.shareAsLink')} icon="link-variant" variant="tonal" />;
}

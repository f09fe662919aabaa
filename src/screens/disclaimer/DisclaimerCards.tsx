import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Layout';
import type { Appearance } from '../../components/stateAppearance';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

const POINTS: (Appearance & { message: string })[] = [
  {
    label: t('settings.disclaimer.recordsOnly'),
    message: t('common.limitsNotice'),
    icon: 'alert-outline',
    tone: 'warning',
  },
  {
    label: t('settings.disclaimer.limits'),
    message: t('common.limitsAdvice'),
    icon: 'omega',
    tone: 'primary',
  },
  {
    label: t('settings.disclaimer.privacy'),
    message: t('settings.disclaimer.privacyMessage'),
    icon: 'cellphone-lock',
    tone: 'primary',
  },
];

export function DisclaimerCards(): ReactNode {
  return POINTS.map(({ label, message, icon, tone }) => (
    <Card key={label}>
      <Row>
        <IconDisc icon={icon} tone={tone} size={36} />
        <Text preset="cardTitle" role="heading" fillsRow>
          {label}
        </Text>
      </Row>
      <Text>{message}</Text>
    </Card>
  ));
}

import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SIGNATURE_ROLES, type Signature } from '../../domain/signature';
import { joinParts } from '../../domain/text';
import { t } from '../../i18n';
import { formatTimestamp } from '../../i18n/formatValues';
import { useEditorNavigation } from '../../navigation/routes';

export function SignatureList({ signatures }: { signatures: Signature[] }): ReactNode {
  const navigation = useEditorNavigation();
  return (
    <Section title={t('qa.signatures.title')} hint={t('qa.signatures.optional')}>
      <ListCard>
        {SIGNATURE_ROLES.map((role) => {
          const signature = signatures.find((candidate) => candidate.role === role);
          return (
            <ListRow
              key={role}
              icon={signature ? 'check-bold' : 'draw'}
              tone={signature ? 'pass' : 'neutral'}
              title={t(`terms.signatureRole.${role}`)}
              subtitle={
                signature
                  ? joinParts([signature.name, formatTimestamp(signature.signedAt)])
                  : t('qa.signatures.prompt')
              }
              onPress={() => navigation.navigate('Signature', { role })}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

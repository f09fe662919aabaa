import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Columns } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { Signature, SignatureRole } from '../../domain/signature';
import { isBlank } from '../../domain/text';
import { createTimestamp } from '../../domain/time';
import { t } from '../../i18n';
import { formatTimestamp } from '../../i18n/formatValues';
import type { EditorScreenProps } from '../../navigation/routes';
import { useDialogs } from '../../providers/DialogProvider';
import { useEditorActions, useSheet } from '../../providers/EditorProvider';
import { useServices } from '../../providers/ServicesProvider';
import { EditorSubScreen } from '../editor/EditorSubScreen';
import { SignatureDrawing, SignaturePad } from './SignaturePad';
import { useDrawingGuard } from './useDrawingGuard';

function formatTitle(role: SignatureRole): string {
  return t('qa.signatures.screenTitle', { role: t(`terms.signatureRole.${role}`) });
}

export function SignatureScreen({ route, navigation }: EditorScreenProps<'Signature'>): ReactNode {
  const { role } = route.params;
  const { signatures, technician, reviewer } = useSheet();
  const signature = signatures.find((candidate) => candidate.role === role);
  // The screen closes only after the form, and with it the form's leave guard, has unmounted.
  const [hasJustSigned, setHasJustSigned] = useState(false);
  useEffect(() => {
    if (hasJustSigned) navigation.goBack();
  }, [hasJustSigned, navigation]);

  if (signature) return <SignatureDetails signature={signature} />;
  return (
    <SignatureForm
      role={role}
      suggestedName={{ technician, reviewer, witness: '' }[role]}
      onSigned={() => setHasJustSigned(true)}
    />
  );
}

interface SignatureFormProps {
  role: SignatureRole;
  suggestedName: string;
  onSigned: () => void;
}

function SignatureForm({ role, suggestedName, onSigned }: SignatureFormProps): ReactNode {
  const { createId } = useServices().cryptography;
  const { signSheet } = useEditorActions();
  const [name, setName] = useState(suggestedName);
  const [pathData, setPathData] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);
  const hasStroke = pathData.includes('L');
  useDrawingGuard(hasStroke);

  function submitSignature(): void {
    setShowsErrors(true);
    if (isBlank(name) || !hasStroke) return;
    signSheet({ id: createId(), role, name: name.trim(), signedAt: createTimestamp(), pathData });
    onSigned();
  }

  const footer = (
    <Columns>
      <Button label={t('qa.signatures.clear')} variant="tonal" onPress={() => setPathData('')} />
      <Button label={t('qa.signatures.sign')} icon="draw" onPress={submitSignature} />
    </Columns>
  );
  return (
    <EditorSubScreen title={formatTitle(role)} backKind="close" footer={footer}>
      <Card>
        <TextField
          label={t('qa.signatures.name')}
          autoCapitalize="words"
          value={name}
          error={showsErrors && isBlank(name) ? t('qa.signatures.missingName') : undefined}
          onChange={setName}
        />
        <SignaturePad
          pathData={pathData}
          onDraw={(command) => setPathData((current) => current + command)}
        />
        {showsErrors && !hasStroke && <ErrorText message={t('qa.signatures.missingStrokes')} />}
      </Card>
    </EditorSubScreen>
  );
}

function SignatureDetails({ signature }: { signature: Signature }): ReactNode {
  const { removeSignature } = useEditorActions();
  const { confirmAction } = useDialogs();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: t('qa.signatures.confirmRemoval'),
      message: t('common.cannotUndo'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeSignature(signature.role);
  }

  return (
    <EditorSubScreen title={formatTitle(signature.role)}>
      <Card>
        <SignatureDrawing pathData={signature.pathData} />
        <Text preset="strong">{signature.name}</Text>
        <Text color="neutral">{formatTimestamp(signature.signedAt)}</Text>
      </Card>
      <Button
        label={t('qa.signatures.remove')}
        variant="dangerTonal"
        onPress={() => void confirmRemoval()}
      />
    </EditorSubScreen>
  );
}

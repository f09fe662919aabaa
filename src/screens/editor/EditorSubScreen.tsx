import { useCallback, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { InvalidInputContext } from '../../components/invalidInputContext';
import { Columns } from '../../components/Layout';
import { t } from '../../i18n';
import { formatSheetTitle } from '../../i18n/formatSheet';
import { useEditorNavigation } from '../../navigation/routes';
import { useEditorState } from '../../providers/EditorProvider';
import { StackScreen, type StackScreenProps } from '../shared/StackScreen';
import { SaveFailedBanner } from './SaveFailedBanner';

interface EditorSubScreenProps extends Omit<StackScreenProps, 'banner'> {
  /** Moves on to the next item of the same list. It stands beside Done. */
  nextAction?: { label: string; onPress: () => void };
  /** Replaces Done, for a form that applies its changes at the end. */
  submitAction?: { label: string; isDisabled: boolean; onPress: () => void };
}

/** A screen above the editor's tabs. By default it names the sheet and ends with Done. */
export function EditorSubScreen({
  nextAction,
  submitAction,
  ...props
}: EditorSubScreenProps): ReactNode {
  const navigation = useEditorNavigation();
  const sheetTitle = useEditorState((state) => formatSheetTitle(state.sheet));
  const [invalidInputCount, setInvalidInputCount] = useState(0);
  const isDisabled = invalidInputCount > 0;

  const registerInvalidInput = useCallback(() => {
    setInvalidInputCount((count) => count + 1);
    return () => setInvalidInputCount((count) => count - 1);
  }, []);

  const footer = (
    <Columns>
      {nextAction && <Button {...nextAction} variant="tonal" isDisabled={isDisabled} />}
      <Button
        label={t('common.done')}
        onPress={() => navigation.goBack()}
        {...submitAction}
        isDisabled={isDisabled || submitAction?.isDisabled}
      />
    </Columns>
  );
  return (
    <InvalidInputContext value={registerInvalidInput}>
      <StackScreen subtitle={sheetTitle} banner={<SaveFailedBanner />} footer={footer} {...props} />
    </InvalidInputContext>
  );
}

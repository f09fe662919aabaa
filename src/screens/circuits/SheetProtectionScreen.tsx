import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { useEditorActions, useEditorState } from '../../providers/EditorProvider';
import { EditorSubScreen } from '../editor/EditorSubScreen';
import { ProtectionFields } from './ProtectionFields';

export function SheetProtectionScreen(): ReactNode {
  const protection = useEditorState((state) => state.sheet.protection);
  const { updateFields } = useEditorActions();
  return (
    <EditorSubScreen title={t('circuits.protection.title')}>
      <ProtectionFields
        protection={protection}
        onChange={(changed) => updateFields({ protection: changed })}
      />
      <Notice tone="neutral" message={t('circuits.protection.sheetHint')} />
    </EditorSubScreen>
  );
}

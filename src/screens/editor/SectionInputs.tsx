import { useCallback, type PropsWithChildren, type ReactNode } from 'react';

import { InvalidInputContext } from '../../components/invalidInputContext';
import type { Section } from '../../domain/sections';
import { useEditorActions } from '../../providers/EditorProvider';

/** Tells the editor about a tab's invalid fields, which mark it incomplete and block Mark ready. */
export function SectionInputs({
  section,
  children,
}: PropsWithChildren<{ section: Section }>): ReactNode {
  const { registerInvalidInput } = useEditorActions();
  const registerInput = useCallback(
    (label: string) => registerInvalidInput({ section, label }),
    [registerInvalidInput, section],
  );
  return <InvalidInputContext value={registerInput}>{children}</InvalidInputContext>;
}

import { useShallow } from 'zustand/react/shallow';

import type { Sheet } from '../domain/sheet';
import { useEditorState } from '../providers/EditorProvider';

/** Subscribes to `names` only, so that typing in another field does not render the caller. */
export function useSheetFields<Name extends keyof Sheet>(...names: Name[]): Pick<Sheet, Name> {
  return useEditorState(
    useShallow(
      ({ sheet }) =>
        Object.fromEntries(names.map((name) => [name, sheet[name]])) as Pick<Sheet, Name>,
    ),
  );
}

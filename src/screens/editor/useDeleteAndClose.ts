import type { SheetEdit } from '../../domain/sheetEdit';
import { useEditorNavigation } from '../../navigation/routes';
import { useDialogs } from '../../providers/DialogProvider';
import { useEditorActions } from '../../providers/EditorProvider';

interface Deletion {
  title: string;
  message: string;
  edit: SheetEdit;
}

/**
 * Returns a function that confirms the deletion of what a screen shows, applies it and closes the
 * screen. It resolves to whether the deletion was applied.
 */
export function useDeleteAndClose(): (deletion: Deletion) => Promise<boolean> {
  const navigation = useEditorNavigation();
  const { confirmDeletion } = useDialogs();
  const { requestEdit } = useEditorActions();

  return async ({ edit, ...text }) => {
    const isDeleted = (await confirmDeletion(text)) && (await requestEdit(edit));
    if (isDeleted) navigation.goBack();
    return isDeleted;
  };
}

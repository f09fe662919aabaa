import { memo, type ReactNode } from 'react';

import { TextField, type TextFieldProps } from '../../components/TextField';
import type { SheetFields } from '../../domain/sheet';
import { useEditorActions, useEditorState } from '../../providers/EditorProvider';

type TextFieldName = {
  [Name in keyof SheetFields]: SheetFields[Name] extends string ? Name : never;
}[keyof SheetFields];

type SheetTextFieldProps = Omit<TextFieldProps, 'value' | 'onChange'> & { field: TextFieldName };

/** A text field bound to the open sheet. It renders only when its own value changes. */
export const SheetTextField = memo(function SheetTextField({
  field,
  ...props
}: SheetTextFieldProps): ReactNode {
  const value = useEditorState((state) => state.sheet[field]);
  const { updateFields } = useEditorActions();
  return (
    <TextField {...props} value={value} onChange={(text) => updateFields({ [field]: text })} />
  );
});

import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Layout';
import { ListItemField } from '../../components/ListItemField';
import { AmountField, NumberField } from '../../components/NumberField';
import type { Part } from '../../domain/estimate';
import { applyChanges, insertAt, removeRow, upsertRow } from '../../domain/rows';
import { useUndoToast } from '../../hooks/useUndoToast';
import { useUnusedId } from '../../hooks/useUnusedId';
import { t } from '../../i18n';
import { useEditorActions } from '../../providers/EditorProvider';

const QUANTITY_RULES = { isRequired: true, isInteger: true, isPositive: true };

export function PartList({ parts, currency }: { parts: Part[]; currency: string }): ReactNode {
  const { editSheet } = useEditorActions();
  const showUndoToast = useUndoToast();
  const newPart: Part = { id: useUnusedId(parts), description: '', qty: 1, unitCost: 0 };

  function editParts(edit: (current: Part[]) => Part[], onApplied?: () => void): void {
    editSheet((sheet) => applyChanges(sheet, { parts: edit(sheet.parts) }), onApplied);
  }

  function savePart(part: Part): void {
    editParts((current) => upsertRow(current, part));
  }

  function removePart(part: Part, index: number): void {
    const restorePart = (): void => editParts((current) => insertAt(current, index, part));
    editParts(
      (current) => removeRow(current, part.id),
      () => showUndoToast(t('editor.estimate.partRemoved'), restorePart),
    );
  }

  return [...parts, newPart].map((part, index) => {
    const isNew = part === newPart;
    const number = index + 1;
    return (
      <Card key={part.id}>
        <ListItemField
          label={isNew ? t('editor.estimate.addPart') : t('editor.estimate.part', { number })}
          value={part.description}
          onChange={(description) => savePart({ ...part, description })}
          onRemove={isNew ? undefined : () => removePart(part, index)}
        />
        {!isNew && (
          <Columns>
            <NumberField
              label={t('editor.estimate.quantity')}
              rules={QUANTITY_RULES}
              value={part.qty}
              onChange={(qty) => savePart({ ...part, qty: qty ?? part.qty })}
            />
            <AmountField
              label={t('editor.estimate.unitCost')}
              suffix={currency}
              isMoney
              value={part.unitCost}
              onChange={(unitCost) => savePart({ ...part, unitCost })}
            />
          </Columns>
        )}
      </Card>
    );
  });
}

import { memo, useMemo, type ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { normalizeForSearch } from '../../domain/text';
import { useRecentValues } from '../../hooks/useSheetQueries';
import { useEditorActions, useEditorState } from '../../providers/EditorProvider';

const MAX_SUGGESTION_COUNT = 4;

/** Offers the values of earlier sheets that contain what has been typed so far. */
export const Suggestions = memo(function Suggestions({
  field,
}: {
  field: 'site' | 'client';
}): ReactNode {
  const text = useEditorState((state) => state.sheet[field].trim());
  const { updateFields } = useEditorActions();
  const { data: recentValues } = useRecentValues(field);
  const candidates = useMemo(
    () => (recentValues ?? []).map((value) => ({ value, searchText: normalizeForSearch(value) })),
    [recentValues],
  );

  const search = normalizeForSearch(text);
  const matches = candidates.filter(({ searchText }) => searchText.includes(search));
  if (matches.length === 0 || matches.some(({ value }) => value === text)) return null;
  return (
    <ChipRow>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(({ value }) => (
        <Chip key={value} label={value} onPress={() => updateFields({ [field]: value })} />
      ))}
    </ChipRow>
  );
});

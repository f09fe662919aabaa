import { useState } from 'react';

import { findRow, type Row } from '../domain/rows';
import { useServices } from '../providers/ServicesProvider';

/**
 * Returns the id for a list's inline add row. Typing in that row stores it under this id, so the
 * field keeps its focus, and the hook then returns a new id for the next add row.
 */
export function useUnusedId(rows: Row[]): string {
  const { createId } = useServices().cryptography;
  const [id, setId] = useState(createId);
  if (findRow(rows, id)) setId(createId());
  return id;
}

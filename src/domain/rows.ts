import isEqual from 'fast-deep-equal';

/**
 * Immutable updates. Each returns its input when nothing changed, because autosave and the
 * return-to-Draft warning detect a change by identity.
 */

export interface Row {
  id: string;
}

export type CreateId = () => string;

export function applyChanges<Value extends object>(value: Value, changes: Partial<Value>): Value {
  const changed = { ...value, ...changes };
  return isEqual(changed, value) ? value : changed;
}

export function mapRows<Item>(rows: Item[], transform: (row: Item, index: number) => Item): Item[] {
  const mapped = rows.map(transform);
  return mapped.every((row, index) => row === rows[index]) ? rows : mapped;
}

export function findRow<Item extends Row>(rows: Item[], id: string | null): Item | undefined {
  return rows.find((row) => row.id === id);
}

export function updateRow<Item extends Row>(
  rows: Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return mapRows(rows, (row) => (row.id === id ? applyChanges(row, changes) : row));
}

export function upsertRow<Item extends Row>(rows: Item[], row: Item): Item[] {
  return findRow(rows, row.id) ? updateRow(rows, row.id, row) : [...rows, row];
}

export function removeRow<Item extends Row>(rows: Item[], id: string): Item[] {
  return findRow(rows, id) ? rows.filter((row) => row.id !== id) : rows;
}

export function insertAt<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

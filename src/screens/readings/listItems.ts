import { groupByCircuit } from '../../domain/board';
import type { Circuit } from '../../domain/circuit';
import { READING_KINDS, type Reading } from '../../domain/reading';
import { getSupersededIds } from '../../domain/readingResult';
import { t } from '../../i18n';

export type ListItem = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'reading'; reading: Reading; isSuperseded: boolean; isFirst: boolean; isLast: boolean }
  | { type: 'circuit'; circuit: Circuit; readings: Reading[] }
);

function buildKindGroups(readings: Reading[]): ListItem[] {
  const supersededIds = getSupersededIds(readings);
  return READING_KINDS.flatMap((kind): ListItem[] => {
    const group = readings.filter((reading) => reading.kind === kind);
    if (group.length === 0) return [];
    const rows = group.map((reading, index): ListItem => ({
      type: 'reading',
      key: reading.id,
      reading,
      isSuperseded: supersededIds.has(reading.id),
      isFirst: index === 0,
      isLast: index === group.length - 1,
    }));
    return [{ type: 'heading', key: kind, title: t(`terms.readingKind.${kind}`) }, ...rows];
  });
}

/** Flattens the sheet's own readings, grouped by kind, and then its circuits, for one list. */
export function buildListItems(readings: Reading[], circuits: Circuit[]): ListItem[] {
  const groups = groupByCircuit(readings);
  const circuitItems = circuits.map((circuit): ListItem => ({
    type: 'circuit',
    key: circuit.id,
    circuit,
    readings: groups.get(circuit.id) ?? [],
  }));
  return [...buildKindGroups(groups.get(null) ?? []), ...circuitItems];
}

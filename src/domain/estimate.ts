import Big from 'big.js';

export interface Part {
  id: string;
  description: string;
  qty: number;
  unitCost: number;
}

type PartCost = Pick<Part, 'qty' | 'unitCost'>;

interface EstimateInput {
  labourHours: number;
  labourRate: number;
  parts: readonly PartCost[];
}

export interface EstimateTotals {
  labourTotal: number;
  partsTotal: number;
  total: number;
}

function roundToCents(amount: Big): Big {
  return amount.round(2, Big.roundHalfUp);
}

/** The total is the sum of the two rounded subtotals, so the printed figures add up. */
export function computeEstimateTotals({
  labourHours,
  labourRate,
  parts,
}: EstimateInput): EstimateTotals {
  const labourTotal = roundToCents(new Big(labourHours).times(labourRate));
  const partsTotal = sumParts(parts);
  return {
    labourTotal: labourTotal.toNumber(),
    partsTotal: partsTotal.toNumber(),
    total: labourTotal.plus(partsTotal).toNumber(),
  };
}

export function computePartTotal(part: PartCost): number {
  return sumParts([part]).toNumber();
}

function sumParts(parts: readonly PartCost[]): Big {
  const lineTotals = parts.map((part) => new Big(part.qty).times(part.unitCost));
  return roundToCents(lineTotals.reduce((sum, lineTotal) => sum.plus(lineTotal), new Big(0)));
}

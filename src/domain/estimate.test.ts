import { computeEstimateTotals } from './estimate';

it('adds labour and parts', () => {
  const estimate = { labourHours: 3, labourRate: 90, parts: [{ qty: 2, unitCost: 12.5 }] };
  expect(computeEstimateTotals(estimate)).toEqual({ labourTotal: 270, partsTotal: 25, total: 295 });
});

it('rounds an exact half up', () => {
  const estimate = { labourHours: 1, labourRate: 1.005, parts: [] };
  expect(computeEstimateTotals(estimate).labourTotal).toBe(1.01);
});

it('rounds the sum of the parts, not each line', () => {
  const part = { qty: 1, unitCost: 0.004 };
  const estimate = { labourHours: 0, labourRate: 0, parts: [part, part] };
  expect(computeEstimateTotals(estimate).partsTotal).toBe(0.01);
});

it('totals the two rounded subtotals', () => {
  const estimate = { labourHours: 1, labourRate: 1.005, parts: [{ qty: 1, unitCost: 1.005 }] };
  expect(computeEstimateTotals(estimate).total).toBe(2.02);
});

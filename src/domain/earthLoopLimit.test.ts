import { computeEarthLoopLimit } from './earthLoopLimit';

it.each([
  ['B', 6, 9.6],
  ['B', 16, 3.6],
  ['B', 32, 1.8],
  ['B', 50, 1.2],
  ['C', 6, 5.1],
  ['C', 16, 1.9],
  ['C', 32, 1.0],
  ['C', 50, 0.6],
  ['D', 6, 3.1],
  ['D', 16, 1.2],
  ['D', 32, 0.6],
  ['D', 50, 0.4],
] as const)('matches AS/NZS 3000 for %s%d', (curve, ratingA, ohms) => {
  expect(computeEarthLoopLimit({ standard: 'asnzs3000', curve, ratingA })).toEqual({
    tabulatedOhms: ohms,
    limitOhms: ohms,
  });
});

it.each([
  ['B', 6, 7.28, 5.82],
  ['B', 16, 2.73, 2.18],
  ['B', 32, 1.37, 1.1],
  ['B', 50, 0.87, 0.7],
  ['C', 6, 3.64, 2.91],
  ['C', 16, 1.37, 1.1],
  ['C', 32, 0.68, 0.54],
  ['C', 50, 0.44, 0.35],
  ['D', 6, 1.82, 1.46],
  ['D', 16, 0.68, 0.54],
  ['D', 32, 0.34, 0.27],
  ['D', 50, 0.22, 0.18],
] as const)('matches BS 7671 for %s%d', (curve, ratingA, tabulatedOhms, limitOhms) => {
  expect(computeEarthLoopLimit({ standard: 'bs7671', curve, ratingA })).toEqual({
    tabulatedOhms,
    limitOhms,
  });
});

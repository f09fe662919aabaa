import fc from 'fast-check';
import { parse } from 'papaparse';

import { buildCircuit, buildProtection, buildReading, buildSheet } from '../../test/builders';
import type { Sheet } from '../domain/sheet';
import { buildReadingsCsv } from './csv';

function exportRows(...sheets: Sheet[]) {
  const options = { header: true, delimiter: ',', newline: '\r\n' } as const;
  return parse<Record<string, string>>(buildReadingsCsv(sheets), options).data;
}

function exportNotes(note: string) {
  return exportRows(buildSheet({ readings: [buildReading({ note })] })).map((row) => row.Note);
}

describe('buildReadingsCsv', () => {
  it('starts with a byte order mark and the headings', () => {
    expect(buildReadingsCsv([buildSheet()])).toMatch(/^\uFEFFSheet number,Test date,/);
  });

  it('gives a reading its circuit, limit and result', () => {
    const protection = buildProtection({ deviceType: 'C', ratingA: 20 });
    const circuit = buildCircuit({ number: '7', description: 'Lights', protection });
    const readings = [buildReading({ circuitId: circuit.id, valueText: '550k' })];

    expect(exportRows(buildSheet({ circuits: [circuit], readings }))).toMatchObject([
      {
        Site: 'Plant B',
        Circuit: '7',
        Protection: 'C20',
        Measured: '0.55',
        Unit: 'MΩ',
        Limit: 'min 1 MΩ',
        'Limit basis': 'default',
        Result: 'Fail',
      },
    ]);
  });

  it('marks a superseded reading and its retest', () => {
    const failed = buildReading({ valueText: '0.4' });
    const readings = [failed, buildReading({ valueText: '250', retestOfId: failed.id })];

    expect(exportRows(buildSheet({ readings }))).toMatchObject([
      { Result: 'Fail', Superseded: 'Yes', Retest: 'No' },
      { Result: 'Pass', Superseded: 'No', Retest: 'Yes' },
    ]);
  });

  it('keeps the computed result beside an override', () => {
    const readings = [buildReading({ valueText: '0.4', overrideResult: 'pass', note: 'Heater' })];

    expect(exportRows(buildSheet({ readings }))).toMatchObject([
      { Result: 'Pass', Overridden: 'Yes', 'Computed result': 'Fail', Note: 'Heater' },
    ]);
  });

  it('covers every sheet of a selection', () => {
    const sheets = ['DB-1', 'DB-2'].map((board) =>
      buildSheet({ board, readings: [buildReading()] }),
    );

    expect(exportRows(...sheets).map((row) => row.Board)).toEqual(['DB-1', 'DB-2']);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '  =1+1', '\t=1+1', '=1+1\nsecond line'])(
    'keeps %j as text',
    (note) => {
      expect(exportNotes(note)).toEqual([`'${note}`]);
    },
  );

  it('keeps any text whole in one cell that is not a formula', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'=+-@,;" \t\r\n'),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    );
    const property = fc.property(fc.string({ unit }), (note) => {
      const cells = exportNotes(note);

      expect([[note], [`'${note}`]]).toContainEqual(cells);
      expect(cells[0]).not.toMatch(/^\s*[=+\-@]/);
    });
    fc.assert(property, { seed: 270108, numRuns: 500 });
  });
});

import { buildCircuit, buildCompleteSheet, buildDefect, buildReading } from '../../test/builders';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { Sheet } from '../domain/sheet';
import { buildSummary } from './summary';

function summarize(overrides: Partial<Sheet>, includesCostEstimate = true) {
  return buildSummary(buildCompleteSheet(overrides), { ...DEFAULT_SETTINGS, includesCostEstimate });
}

describe('buildSummary', () => {
  it('reads as a short message', () => {
    expect(
      summarize({ number: 'TS-270108-K4Q9', circuit: 'Pump P-204', permitNo: 'PTW-0411' }).split(
        '\n',
      ),
    ).toEqual([
      'ELECTRICAL TEST SHEET',
      'Site: Plant B',
      'Board: DB-03 · Circuit: Pump P-204',
      'Initial verification, 8 Jan 2027',
      '',
      'Isolation: proven 09:12 (permit PTW-0411)',
      'Results: 1 reading, 1 pass, 0 fail',
      'Defects: none',
      'Hold point: not affected',
      'Recommendation: Accept',
      '',
      'TS-270108-K4Q9 · Field record only, not an authority to energise',
    ]);
  });

  it('makes the recommendation of an incomplete sheet provisional', () => {
    const summary = summarize({ testerProved: false });

    expect(summary).toContain('SHEET\nIncomplete: 1 thing still to do');
    expect(summary).toContain('Isolation: NOT PROVEN');
    expect(summary).toContain('Recommendation: Incomplete\nProvisional recommendation: Accept');
  });

  it('names a failed reading with its circuit', () => {
    const circuit = buildCircuit({ number: '7' });
    const readings = [buildReading({ circuitId: circuit.id, valueText: '0.4' })];

    expect(summarize({ circuits: [circuit], readings })).toContain(
      'Failed readings:\n• Circuit 7, Insulation resistance L–E: 0.4 MΩ (min 1 MΩ)',
    );
  });

  it('counts the failures beyond the first twenty', () => {
    const readings = Array.from({ length: 23 }, () => buildReading({ valueText: '0.4' }));

    expect(summarize({ readings })).toContain('• and 3 more');
  });

  it('gives the reason for a pass by override', () => {
    const readings = [buildReading({ valueText: '0.4', overrideResult: 'pass', note: 'Heater' })];

    expect(summarize({ readings })).toContain('0.4 MΩ (min 1 MΩ). Overridden: Heater');
  });

  it('names only the defects that are open', () => {
    const defects = [buildDefect({ severity: 'major' }), buildDefect({ status: 'rectified' })];

    expect(summarize({ defects })).toContain('Open defects:\n• Major: Gland plate not bonded\n\n');
  });

  it('includes the costs', () => {
    expect(summarize({ labourHours: 3, labourRate: 90 })).toContain(
      'Cost estimate: $270.00 (labour $270.00, parts $0.00)',
    );
  });

  it('keeps the hold point when the costs are left out', () => {
    const summary = summarize(
      { labourHours: 3, labourRate: 90, holdPointAffected: true, delayDays: 2 },
      false,
    );

    expect(summary).not.toContain('$');
    expect(summary).toContain('Hold point: affected, 2 days delay');
  });
});

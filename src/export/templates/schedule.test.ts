import { buildCircuit, buildReading, buildSheet } from '../../../test/builders';
import { extractText } from '../../../test/exportFixture';
import type { Reading } from '../../domain/reading';
import { renderSchedule } from './schedule';

function renderCircuit(...overrides: Partial<Reading>[]) {
  const circuit = buildCircuit();
  const readings = overrides.map((reading) => buildReading({ ...reading, circuitId: circuit.id }));
  return renderSchedule(buildSheet({ circuits: [circuit], readings })).markup;
}

describe('renderSchedule', () => {
  it('lists every phase above their shared limit, with the worst in bold', () => {
    const markup = renderCircuit(
      { conductor: 'L1–E', valueText: '>999' },
      { conductor: 'L2–E', valueText: '480' },
    );

    expect(extractText(markup)).toContain('L1–E >999 L2–E 480 500 V · min 1 MΩ (default)');
    expect(markup.match(/<b>.*?<\/b>/g)).toEqual(['<b>480</b>']);
  });

  it('prints a limit that differs under its own reading', () => {
    const markup = renderCircuit(
      { valueText: '250' },
      {
        valueText: '80',
        passLimit: { limitType: 'min', limit: 50 },
        limitBasis: { source: 'entered' },
      },
    );

    expect(extractText(markup)).toContain(
      '250 500 V · min 1 MΩ (default) L–E 80 500 V · min 50 MΩ (entered)',
    );
  });

  it.each([
    ['250', '250', '✓ Pass'],
    ['250', '0.4', '✗ Fail'],
    ['250', '', 'Part tested'],
    ['250', '1,200', 'Part tested'],
    ['LIM', '', 'Not tested'],
  ])('gives readings of %j and %j the result %s', (first, second, expected) => {
    const markup = renderCircuit({ valueText: first }, { valueText: second });

    expect(extractText(markup)).toContain(`(default) ${expected}`);
  });

  it('marks a pass that rests on an override', () => {
    const markup = renderCircuit({ valueText: '0.4', overrideResult: 'pass', note: 'Heater' });

    expect(extractText(markup)).toContain('0.4 * 500 V · min 1 MΩ (default) ✓ Pass Overridden');
  });
});

import { LIGHT_COLORS as COLORS, type Tone } from '../../theme/colors';

const TONES: Tone[] = ['neutral', 'primary', 'pass', 'fail', 'warning'];

const TONE_RULES = TONES.map(
  (tone) => `.${tone} { color: ${COLORS[tone]}; background: ${COLORS.tint[tone]}; }`,
).join('\n');

/** Text and borders carry every meaning, because iOS and monochrome printers drop backgrounds. */
export const STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  font: 9pt/1.33 -apple-system, Roboto, Arial, sans-serif;
  font-variant-ligatures: none; text-rendering: geometricPrecision;
  color: ${COLORS.text}; overflow-wrap: anywhere; padding: 0 1pt;
}
h1 { font-size: 20pt; line-height: 1.2; }
h2 { font-size: 10.5pt; color: ${COLORS.primary}; padding: 11pt 0 4pt; }
b, h2, th { font-weight: 600; }
small { font-size: 7.5pt; font-weight: 400; color: ${COLORS.neutral}; }
.block, tr { break-inside: avoid; page-break-inside: avoid; }
.new-page { break-before: page; page-break-before: always; }
.row { display: flex; }
.grow { flex: 1; min-width: 0; }
.lead { padding-bottom: 4pt; }
${TONE_RULES}

header { align-items: flex-end; padding-bottom: 8pt; border-bottom: 2pt solid ${COLORS.primary}; }
.kicker { font-weight: 600; color: ${COLORS.primary}; }
.subtitle, .company b { font-size: 11pt; }
.company { max-width: 46%; padding-left: 14pt; text-align: right; font-size: 8.5pt; }
.company img { max-width: 130pt; max-height: 38pt; }

.panel { margin-top: 10pt; padding: 9pt 12pt; border: 1pt solid; border-radius: 6pt; }
.panel .row { align-items: center; }
.panel p, .count { color: ${COLORS.text}; }
.panel > p { padding-top: 3pt; }
.headline { font-size: 15pt; font-weight: 700; }
.count { padding-left: 13pt; text-align: center; font-size: 8pt; white-space: nowrap; }
.count b { display: block; font-size: 15pt; font-weight: 700; }

.field { width: 25%; padding: 0 6pt 5pt 0; }
.field > small { display: block; }
.span-2 { width: 50%; }
.span-4 { width: 100%; }
.span-4 > b { font-weight: 400; }
.chip {
  display: inline-block; padding: 0 5pt; border: 0.5pt solid; border-radius: 7pt;
  font-size: 7.5pt; line-height: 10pt; font-weight: 600;
}

table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; }
th, td { padding: 3.5pt 5pt; text-align: left; vertical-align: top; }
th { font-size: 7.5pt; background: ${COLORS.divider}; border-bottom: 0.75pt solid ${COLORS.outline}; }
tbody { border-bottom: 0.5pt solid ${COLORS.border}; }
.right { text-align: right; }
.remark td { padding: 0 5pt 4pt 14pt; font-size: 8pt; }

.schedule h2 { padding-top: 0; }
.schedule table { font-size: 7.5pt; line-height: 9.5pt; margin-bottom: 10pt; }
.schedule small { font-size: 6.5pt; line-height: 8pt; }
.schedule th, .schedule td { padding: 2pt 3pt; border: 0.5pt solid ${COLORS.border}; }
.schedule .chip { padding: 0 4pt; font-size: 7.5pt; line-height: 9pt; margin-bottom: 1pt; }
.schedule tr:first-child td:first-child { font-weight: 600; }
.value { display: inline-block; margin-right: 5pt; }

.signature { width: 33.3%; padding-right: 12pt; }
.signature svg { display: block; width: 100%; height: 62pt; margin-bottom: 3pt; border-bottom: 0.75pt solid; }
.signature path { fill: none; stroke: ${COLORS.ink}; stroke-width: 5; stroke-linecap: round; stroke-linejoin: round; }
.notice { margin-top: 12pt; padding-top: 5pt; border-top: 0.5pt solid ${COLORS.border}; font-size: 7.5pt; color: ${COLORS.neutral}; }

.photos { justify-content: space-between; }
figure { width: 48.5%; padding-bottom: 8pt; font-size: 8.5pt; }
.frame { height: 182pt; margin-bottom: 3pt; background: ${COLORS.page}; align-items: center; justify-content: center; }
.frame img { max-width: 100%; max-height: 182pt; }

.cover h1 { padding: 90pt 0 18pt; font-size: 28pt; }
.cover .field { font-size: 11pt; padding-bottom: 8pt; }
.cover h2 { padding: 18pt 0 0; }
.cover .count { flex: 1; padding: 0; }
.cover .panel { margin-top: 6pt; }
.cover .notice { margin-top: 28pt; }
`;

/** The app's palette, as [light, dark] pairs keyed by CSS custom property. */
const COLORS = {
  header: ['#1565C0', '#111D2C'],
  'on-header': ['#FFFFFF', '#FFFFFF'],
  primary: ['#1565C0', '#64B5F6'],
  'primary-tint': ['#E3F2FD', '#112545'],
  'on-primary': ['#FFFFFF', '#001529'],
  pass: ['#2E7D32', '#81C784'],
  'pass-tint': ['#E8F5E9', '#16301A'],
  fail: ['#C62828', '#EF9A9A'],
  'fail-tint': ['#FFEBEE', '#431418'],
  warning: ['#8B4513', '#FFCC80'],
  'warning-tint': ['#FFF3E0', '#443111'],
  page: ['#F5F5F5', '#000000'],
  card: ['#FFFFFF', '#1F1F1F'],
  text: ['#212121', '#FFFFFF'],
  'text-secondary': ['#616161', '#A6A6A6'],
  divider: ['#EEEEEE', '#303030'],
  outline: ['#757575', '#8C8C8C'],
  shadow: ['#0000001A', '#0000001A'],
} as const;

export const LOGO_COLORS = { background: COLORS.primary[0], foreground: COLORS['on-primary'][0] };

function declareProperties(schemeIndex: 0 | 1): string {
  return Object.entries(COLORS)
    .map(([name, values]) => `--${name}: ${values[schemeIndex]};`)
    .join(' ');
}

export const COLOR_STYLESHEET = `
:root { color-scheme: light dark; ${declareProperties(0)} }
@media screen and (prefers-color-scheme: dark) { :root { ${declareProperties(1)} } }
`;

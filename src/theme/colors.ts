/** The meaning of a colour. A state is always shown with an icon or a word as well. */
export type Tone = 'neutral' | 'primary' | 'pass' | 'fail' | 'warning';

export interface Colors extends Record<Tone, string> {
  /** The background on which each tone's own colour is legible. */
  tint: Record<Tone, string>;
  onPrimary: string;
  header: string;
  onHeader: string;
  onHeaderSecondary: string;
  headerTrack: string;
  alert: string;
  page: string;
  card: string;
  text: string;
  divider: string;
  border: string;
  outline: string;
  passBar: string;
  failBar: string;
  scrim: string;
  photoBackdrop: string;
  /** A signature is dark ink on white paper in both themes, as it prints. */
  paper: string;
  ink: string;
}

export const LIGHT_COLORS: Colors = {
  neutral: '#616161',
  primary: '#1565C0',
  pass: '#2E7D32',
  fail: '#C62828',
  warning: '#8B4513',
  tint: {
    neutral: '#EEEEEE',
    primary: '#E3F2FD',
    pass: '#E8F5E9',
    fail: '#FFEBEE',
    warning: '#FFF3E0',
  },
  onPrimary: '#FFFFFF',
  header: '#1565C0',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#E3F2FD',
  headerTrack: '#FFFFFF47',
  alert: '#C62828',
  page: '#F5F5F5',
  card: '#FFFFFF',
  text: '#212121',
  divider: '#EEEEEE',
  border: '#E0E0E0',
  outline: '#757575',
  passBar: '#4CAF50',
  failBar: '#F44336',
  scrim: '#000000A6',
  photoBackdrop: '#000000',
  paper: '#FFFFFF',
  ink: '#212121',
};

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  neutral: '#A6A6A6',
  primary: '#64B5F6',
  pass: '#81C784',
  fail: '#EF9A9A',
  warning: '#FFCC80',
  tint: {
    neutral: '#303030',
    primary: '#112545',
    pass: '#16301A',
    fail: '#431418',
    warning: '#443111',
  },
  onPrimary: '#001529',
  header: '#111D2C',
  page: '#000000',
  card: '#1F1F1F',
  text: '#FFFFFF',
  divider: '#303030',
  border: '#434343',
  outline: '#8C8C8C',
};

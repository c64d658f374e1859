// Every colour and size in the app. Each text colour keeps a contrast of 4.5 on the grounds it is used on.
export const Colors = {
  accent: '#2F4B9A',
  page: '#FAFAFA',
  surface: '#FFFFFF',
  well: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#C4C9D2',
  text: '#111827',
  muted: '#4B5563',
  hint: '#6B7280',
  onDark: '#FFFFFF',
  onDarkMuted: '#DDE3F5',
  good: '#15803D',
  warning: '#B45309',
  bad: '#B91C1C',
  viewfinder: '#111827',
  glass: 'rgba(17, 24, 39, 0.82)',
  glassButton: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(17, 24, 39, 0.4)',
  clear: 'transparent',
};

/** Tinted badges and notices. */
export const Tones = {
  accent: { color: Colors.accent, backgroundColor: '#EEF2FB', borderColor: '#C9D4F0' },
  good: { color: Colors.good, backgroundColor: '#F0FDF4', borderColor: '#BBF7D0' },
  warning: { color: Colors.warning, backgroundColor: '#FFFBEB', borderColor: '#FDE68A' },
  bad: { color: Colors.bad, backgroundColor: '#FEF2F2', borderColor: '#FECACA' },
  muted: { color: Colors.muted, backgroundColor: Colors.well, borderColor: Colors.border },
};

export const VerdictTones = { buy: 'good', maybe: 'warning', pass: 'bad' };

export const Spacing = { xxs: 2, xs: 4, sm: 8, snug: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const FontSize = { xs: 12, sm: 14, md: 16, lg: 20, xl: 26, xxl: 34, hero: 42 };
export const Radius = { sm: 8, md: 12, lg: 18, xl: 26, pill: 999 };
export const IconSize = { sm: 16, md: 20, lg: 24, empty: 48 };

export const Size = {
  target: 48,
  mainButton: 56,
  header: 56,
  tabBar: 60,
  thumb: 64,
  photo: 96,
  shutter: 76,
  dialog: 440,
  sheet: 560,
  tallScreen: 700,
  wideScreen: 360,
};

export const Opacity = { pressed: 0.65, disabled: 0.5 };

export type StatusTone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

type GradientColors = readonly [string, string];

export interface ThemeColors {
  isDark: boolean;
  backgroundGradient: GradientColors;
  cornerGradient: GradientColors;
  accentGradient: GradientColors;
  heroGradient: GradientColors;
  card: string;
  cardBorder: string;
  /** Secondary buttons, chips and icon buttons. */
  control: string;
  field: string;
  fieldBorder: string;
  segmentTrack: string;
  selectedSegment: string;
  sheet: string;
  tabBar: string;
  scrim: string;
  divider: string;
  track: string;
  text: string;
  secondaryText: string;
  placeholderText: string;
  accent: string;
  accentText: string;
  accentTint: string;
  onAccent: string;
  dangerFill: string;
  successFill: string;
  /** The ground for seals and signatures, which is paper in both themes. */
  paper: string;
  status: Record<StatusTone, { text: string; tint: string }>;
  cardShadow: string;
  pageShadow: string;
  accentShadow: string;
  segmentShadow: string;
}

export const LIGHT_COLORS: ThemeColors = {
  isDark: false,
  backgroundGradient: ['#D9E0FF', '#F3E8FF'],
  cornerGradient: ['#E9D2FF', '#E9D2FF00'],
  accentGradient: ['#5B5FEF', '#4F46E5'],
  heroGradient: ['#4F46E5', '#7C52EE'],
  card: '#FFFFFF99',
  cardBorder: '#FFFFFFE6',
  control: '#FFFFFFBF',
  field: '#FFFFFF',
  fieldBorder: '#CBD5E1',
  segmentTrack: '#6366F114',
  selectedSegment: '#FFFFFF',
  sheet: '#F1F0FE',
  tabBar: '#FFFFFFEB',
  scrim: '#0F172A73',
  divider: '#0F172A14',
  track: '#C7D2FE',
  text: '#0F172A',
  secondaryText: '#475569',
  placeholderText: '#5B6A80',
  accent: '#4F46E5',
  accentText: '#4338CA',
  accentTint: '#E0E7FF',
  onAccent: '#FFFFFF',
  dangerFill: '#B91C1C',
  successFill: '#16A34A',
  paper: '#FFFCF4',
  status: {
    neutral: { text: '#475569', tint: '#4755691C' },
    info: { text: '#1D4ED8', tint: '#DBEAFE' },
    success: { text: '#166534', tint: '#DCFCE7' },
    warning: { text: '#92400E', tint: '#FEF3C7' },
    danger: { text: '#B91C1C', tint: '#FEE8E8' },
  },
  cardShadow: '0 10px 30px #312E8112',
  pageShadow: '0 4px 14px #1E1B4B2E',
  accentShadow: '0 8px 20px #4F46E54D',
  segmentShadow: '0 2px 6px #1E1B4B1F',
};

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  isDark: true,
  backgroundGradient: ['#0F172A', '#1E1B4B'],
  cornerGradient: ['#2E2266', '#2E226600'],
  card: '#FFFFFF12',
  cardBorder: '#FFFFFF1A',
  control: '#FFFFFF1A',
  field: '#171E38',
  fieldBorder: '#475070',
  segmentTrack: '#FFFFFF12',
  selectedSegment: '#3B3A7A',
  sheet: '#1C2040',
  tabBar: '#171A38F0',
  scrim: '#020617B3',
  divider: '#FFFFFF1A',
  track: '#3A3F6E',
  text: '#F1F5F9',
  secondaryText: '#B6C0D4',
  placeholderText: '#9AA6BE',
  accent: '#5B54E8',
  accentText: '#B4C0FD',
  accentTint: '#33346E',
  successFill: '#22C55E',
  status: {
    neutral: { text: '#CBD5E1', tint: '#364059' },
    info: { text: '#A9CDFE', tint: '#1E3566' },
    success: { text: '#86EFAC', tint: '#17432F' },
    warning: { text: '#FCD34D', tint: '#4A3512' },
    danger: { text: '#FCA5A5', tint: '#50202C' },
  },
  cardShadow: '0 10px 30px #00000026',
  pageShadow: '0 4px 14px #00000066',
  accentShadow: '0 8px 20px #00000040',
};

/** Ceremony is dark in both themes. */
export const CEREMONY_COLORS = {
  backgroundCenter: '#312E81',
  backgroundEdge: '#0F172A',
  name: '#FFFFFF',
  caption: '#EBCB7F',
} as const;

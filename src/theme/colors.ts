/** A text or icon colour, and the fill on which its contrast is 4.5:1 or more. */
export interface ColorPair {
  foreground: string;
  background: string;
}

export type Tone =
  'neutral' | 'accent' | 'success' | 'error' | 'warning' | 'info';

const sharedColors = {
  primary: '#F6B432',
  onPrimary: '#1A1A2E',
  selectedBorder: '#D99100',
  heroGradient: ['#1A1A2E', '#33335C'],
  heroSurface: 'rgba(255, 255, 255, 0.12)',
  heroFigure: '#FFD700',
  onHero: '#FFFFFF',
  onHeroSecondary: '#D4D4E4',
  /** Saturated fills. Their text and icons are `onSolid`. */
  solid: {
    navy: '#1A1A2E',
    indigo: '#4B4B8A',
    green: '#1B7F4B',
    orange: '#C8401E',
    red: '#C62828',
    teal: '#0B7285',
    purple: '#6D3FC7',
  },
  onSolid: '#FFFFFF',
  answeredDot: '#2FBF71',
  medal: { gold: '#FFD700', silver: '#C4C7D0', bronze: '#E0A370' },
  medalTint: { gold: '#FFF3B0', silver: '#EDEEF2', bronze: '#F8E3D0' },
  medalRim: { gold: '#F6B432', silver: '#9EA2B0', bronze: '#BF7D45' },
  /** Question images are authored for a white page in both themes. */
  imageBackground: '#FFFFFF',
  backdrop: '#000000',
  cameraBackdrop: '#C9CEDD',
  cameraSilhouette: '#7C86A2',
};

export const lightColors = {
  ...sharedColors,
  pageGradient: ['#FFF176', '#FFF9C4', '#FFFFFF'],
  plainPage: '#FBFAF6',
  surface: '#FFFFFF',
  mutedSurface: '#F5F4EF',
  selectedSurface: '#FFF6DA',
  border: '#E6E4DC',
  inputBorder: '#C9C7BD',
  text: '#1A1A2E',
  secondaryText: '#5F6072',
  /** The high-contrast fill of the active tab, selected chips and Submit. */
  inverseSurface: '#1A1A2E',
  onInverse: '#FFFFFF',
  disabledSurface: '#E6E4DC',
  skeleton: 'rgba(26, 26, 46, 0.08)',
  rail: '#1A1A2E',
  success: '#17693F',
  error: '#B3261E',
  warning: '#7A4F00',
  marked: '#6D3FC7',
  illustrationHalo: '#FFE7A0',
  chartBar: '#DCDCE4',
  tones: {
    neutral: { foreground: '#1A1A2E', background: '#F5F4EF' },
    accent: { foreground: '#1A1A2E', background: '#FFF6DA' },
    success: { foreground: '#17693F', background: '#E2F5EA' },
    error: { foreground: '#B3261E', background: '#FDE7E5' },
    warning: { foreground: '#7A4F00', background: '#FFF0CC' },
    info: { foreground: '#0B7285', background: '#DAF4F9' },
  } satisfies Record<Tone, ColorPair>,
  barGradients: {
    success: ['#5CCB8C', '#1B7F4B'],
    error: ['#FF9E7A', '#D9480F'],
    primary: ['#FFD966', '#F0A500'],
    strong: ['#55558C', '#1A1A2E'],
    neutral: ['#C9C9D6', '#8C8CA3'],
  },
};

export type Colors = typeof lightColors;

/** The names of the tokens that hold one colour. */
export type ColorName = {
  [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];

export const darkColors: Colors = {
  ...sharedColors,
  pageGradient: ['#121212', '#121212', '#121212'],
  plainPage: '#121212',
  surface: '#1E1E1E',
  mutedSurface: '#2A2A2D',
  selectedSurface: '#3A3115',
  border: '#35353A',
  inputBorder: '#55555C',
  text: '#F5F5F7',
  secondaryText: '#B0B0BA',
  inverseSurface: '#F5F5F7',
  onInverse: '#1A1A2E',
  disabledSurface: '#2A2A2D',
  skeleton: 'rgba(255, 255, 255, 0.09)',
  rail: '#1A1A2E',
  success: '#7FDCA6',
  error: '#FFB4AB',
  warning: '#FFD27A',
  marked: '#C3A6FF',
  illustrationHalo: '#3A3115',
  chartBar: '#4A4A54',
  tones: {
    neutral: { foreground: '#F5F5F7', background: '#2A2A2D' },
    accent: { foreground: '#F5F5F7', background: '#3A3115' },
    success: { foreground: '#7FDCA6', background: '#143323' },
    error: { foreground: '#FFB4AB', background: '#451C19' },
    warning: { foreground: '#FFD27A', background: '#3D2E0B' },
    info: { foreground: '#7FD8E8', background: '#10333A' },
  },
  barGradients: {
    ...lightColors.barGradients,
    success: ['#1B7F4B', '#5CCB8C'],
    strong: ['#8F8FD0', '#E3E5FA'],
    neutral: ['#55555F', '#8C8CA3'],
  },
};

export const PAGE_GRADIENT_LOCATIONS = [0, 0.22, 0.62];

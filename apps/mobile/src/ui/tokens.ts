export const colors = {
  background: '#0B0D12',
  surface: '#161922',
  surfaceRaised: '#222634',
  border: '#2B3040',
  /** Inactive tracks, chart bars and sheet handles. */
  track: '#3A4054',
  scrim: 'rgba(3, 4, 7, 0.72)',
  text: '#F5F6FA',
  textSecondary: '#A3A9B8',
  accent: '#FF7A2F',
  textOnAccent: '#1A0B02',
  success: '#3DDC97',
  warning: '#FFC24B',
  danger: '#FF6B6B',
  // The tinted surfaces are opaque, so that text keeps its contrast over a map.
  accentSurface: '#33200F',
  successSurface: '#122E26',
  warningSurface: '#302819',
  dangerSurface: '#321B20',
  glow: '#FFF1C9',
  ownTrace: '#4FD1FF',
  hiddenTrace: '#7C8397',
  followedRoute: '#B79CFF',
} as const;

export type ColorName = keyof typeof colors;

/** The foreground and background of badges, banners and toasts. */
export const tones = {
  neutral: { color: 'textSecondary', backgroundColor: colors.surfaceRaised },
  accent: { color: 'accent', backgroundColor: colors.accentSurface },
  success: { color: 'success', backgroundColor: colors.successSurface },
  warning: { color: 'warning', backgroundColor: colors.warningSurface },
  danger: { color: 'danger', backgroundColor: colors.dangerSurface },
} as const satisfies Record<string, { color: ColorName; backgroundColor: string }>;

export type Tone = keyof typeof tones;

export const avatarColors = ['#FFB38A', '#C7A6FF', '#8FE3BF', '#FFD289', '#9BCBFF', '#FFA8C5'] as const;

export const mapColors = {
  land: '#12151D',
  water: '#081321',
  park: '#14261F',
  street: '#252A38',
  label: '#8189A0',
  zoneFill: 'rgba(255, 122, 47, 0.18)',
  zoneStroke: colors.accent,
} as const;

export type LineStyle = { color: string; width: number };

/** Indexed by glow level. A halo is a second polyline, drawn under the line. */
export const glowStyles = [
  { line: { color: '#8F3418', width: 1.5 }, halo: null },
  { line: { color: '#E2571E', width: 2 }, halo: null },
  { line: { color: '#FFA63D', width: 2.5 }, halo: { color: 'rgba(255, 122, 47, 0.2)', width: 7 } },
  { line: { color: colors.glow, width: 3.5 }, halo: { color: 'rgba(255, 154, 61, 0.28)', width: 11 } },
] as const satisfies readonly { line: LineStyle; halo: LineStyle | null }[];

/** The casing is drawn under the own and hidden lines. */
export const traceStyles = {
  casing: { color: colors.background, width: 8 },
  own: { color: colors.ownTrace, width: 4.5 },
  hidden: { color: colors.hiddenTrace, width: 4.5 },
  followed: { color: colors.followedRoute, width: 4.5 },
} as const satisfies Record<string, LineStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, screenMargin: 20 } as const;

export const radii = { small: 8, thumbnail: 14, card: 20, sheet: 28, full: 999 } as const;

export const sizes = { touchTarget: 44, header: 60, button: 54, compactControl: 36, icon: 20 } as const;

export const durationsMs = { short: 200, long: 300 } as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

/** Each weight is a separate family, so no style sets `fontWeight` or `fontStyle`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  numeral: 'BarlowCondensed_700Bold_Italic',
} as const;

export const textStyles = {
  title: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  calloutStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textStyles;

export const numeralSizes = { hero: 132, xl: 72, lg: 44, md: 34, sm: 28, xs: 20 } as const;

export type NumeralSize = keyof typeof numeralSizes;

/** Limits of the system text size. `compact` applies to display type, and to controls and fixed views. */
export const MAX_FONT_SCALE = { text: 2, heading: 1.6, row: 1.4, compact: 1.3 } as const;

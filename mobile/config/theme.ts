import { DefaultTheme, type Theme } from '@react-navigation/native'
import type { TextStyle } from 'react-native'
// Under the name MD3LightTheme, the same theme would pull all of Paper into the bundle.

export const colors = {
  /** For marks that carry no text: it is too light to read. */
  brand: '#F37022',
  accent: '#C2500A',
  /** The accent as text on the page or on a tint, where `accent` falls under 4.5:1. */
  accentText: '#A84306',
  tint: '#FEEEE4',
  onAccent: '#FFFFFF',
  page: '#F5F5F5',
  card: '#FFFFFF',
  border: '#D9D8D9',
  inputBorder: '#949294',
  divider: '#ECEBEC',
  text: '#333333',
  muted: '#666666',
  link: '#1565C0',
  error: '#C62828',
  success: '#17663A',
  inverse: '#262626',
  black: '#000000',
  backdrop: 'rgba(20, 14, 10, 0.5)',
  clear: 'transparent',
}

export type ColorName = keyof typeof colors

/** The five status colours, each a ground with dark text of its hue. */
export const tones = {
  neutral: { ground: '#E4E4E4', text: '#444444' },
  warning: { ground: '#FBDCC2', text: '#7D3A05' },
  success: { ground: '#CDECDA', text: '#145A32' },
  info: { ground: '#D9E7F4', text: '#124F8C' },
  danger: { ground: '#FBDFDE', text: '#A31D1D' },
}

export type Tone = keyof typeof tones

/** What a dealer can pick a storefront's colour from without typing one. */
export const brandColors = {
  orange: '#C2500A',
  red: '#C62828',
  navy: '#14365C',
  blue: '#1565C0',
  green: '#2E7D32',
  yellow: '#F9B700',
  black: '#1A1A1A',
}

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export type Space = keyof typeof space

export const radius = { sm: 6, md: 10, lg: 18, pill: 999 }

export const sizes = {
  /** The least that a thumb can hit. */
  touch: 44,
  control: 55,
  header: 52,
  drawer: 280,
  /** From this window width on, the drawer stays open and sheets are dialogs. */
  desk: 960,
  form: 640,
  page: 1040,
}

export const shadows = { raised: '0 4px 14px rgba(40, 20, 0, 0.25)' }

export const typography = {
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, color: colors.muted },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
    color: colors.muted,
  },
} satisfies Record<string, TextStyle>

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    text: colors.text,
    border: colors.border,
  },
}

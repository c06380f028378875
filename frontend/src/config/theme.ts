import { mixColors, readableOn, textColorOn } from '@forecourt/rules'
import { createTheme, type Theme } from '@mui/material/styles'

export const colors = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  text: '#1A1A1A',
  muted: '#5C5C60',
  line: '#E2E2E4',
  fieldLine: '#8A8A8E',
  blank: '#ECECEE',
  error: '#C62828',
  errorTint: '#FBDFDE',
  reserved: '#FBDCC2',
  onReserved: '#6B3000',
  footer: '#1A1A1A',
  onFooter: '#FFFFFF',
  onFooterMuted: '#C4C4C8',
  overPhoto: 'rgba(0, 0, 0, 0.68)',
  onPhoto: '#FFFFFF',
}

export const FONT = 'Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif'
export const RADIUS = 10
/** The least size of anything that is tapped. */
export const THUMB = 44
export const LIFT = '0 6px 24px rgba(0, 0, 0, 0.12)'

/** Hides a part from the eye and leaves it to screen readers and the keyboard. */
export const unseen = {
  position: 'absolute',
  width: '1px',
  height: '1px',
  overflow: 'hidden',
  clipPath: 'inset(50%)',
  whiteSpace: 'nowrap',
} as const

export const twoLines = {
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: 2,
  overflow: 'hidden',
} as const

export const card = { bgcolor: colors.card, border: `1px solid ${colors.line}`, borderRadius: '14px' } as const

/**
 * A theme in a dealer's colour.
 * `primary.main` fills, `primary.dark` writes on the page, and `primary.light` is a tint that it can be read on.
 */
export const themeOf = (brand: string): Theme => {
  const tint = mixColors(brand, colors.card, 0.9)
  const ink = readableOn(brand, tint, 4.8)
  const onBrand = textColorOn(brand)
  // Away from the text's colour, so that a pressed button is still read.
  const pressed = mixColors(brand, textColorOn(onBrand), 0.15)
  return createTheme({
    palette: {
      primary: { main: brand, dark: ink, light: tint, contrastText: onBrand },
      error: { main: colors.error },
      text: { primary: colors.text, secondary: colors.muted },
      background: { default: colors.page, paper: colors.card },
      divider: colors.line,
    },
    shape: { borderRadius: RADIUS },
    typography: {
      fontFamily: FONT,
      fontWeightMedium: 600,
      fontWeightBold: 600,
      h1: {
        fontSize: 'clamp(1.625rem, 1.3rem + 1.2vw, 2.125rem)',
        fontWeight: 600,
        lineHeight: 1.15,
        letterSpacing: '-0.025em',
      },
      h2: { fontSize: '1.3125rem', fontWeight: 600, lineHeight: 1.25, letterSpacing: '-0.015em' },
      h3: { fontSize: '1.0625rem', fontWeight: 600, lineHeight: 1.3, letterSpacing: '-0.01em' },
      button: { fontSize: '0.9375rem', textTransform: 'none', lineHeight: 1.2 },
    },
    components: {
      MuiCssBaseline: {
        styleOverrides: {
          // Leaves a focused field clear of the bars that stick to the edges.
          html: { scrollPaddingBlock: 96 },
          body: { overflowWrap: 'anywhere' },
          h1: { textWrap: 'balance' },
          'a:focus-visible, [tabindex="0"]:focus-visible': { outline: '2px solid', outlineOffset: 2 },
        },
      },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: {
          root: {
            minHeight: THUMB,
            paddingInline: 16,
            gap: 8,
            textAlign: 'center',
            overflowWrap: 'normal',
            '&.Mui-focusVisible': { outline: `2px solid ${colors.text}`, outlineOffset: 2 },
          },
          sizeLarge: { minHeight: 55, fontSize: '1rem' },
          contained: { boxShadow: 'inset 0 0 0 1px rgba(0, 0, 0, 0.12)', '&:hover': { backgroundColor: pressed } },
          outlined: { color: colors.text, borderColor: colors.fieldLine, backgroundColor: colors.card },
          text: { color: ink },
        },
      },
      MuiCircularProgress: { styleOverrides: { root: { color: 'inherit' } } },
      MuiOutlinedInput: {
        styleOverrides: {
          root: {
            backgroundColor: colors.card,
            '&.Mui-focused:not(.Mui-error) .MuiOutlinedInput-notchedOutline': { borderColor: ink },
          },
          input: { '&::placeholder': { color: colors.muted, opacity: 1 } },
          notchedOutline: { borderColor: colors.fieldLine },
        },
      },
    },
  })
}

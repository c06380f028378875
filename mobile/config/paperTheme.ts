import { DefaultTheme as PaperDefaults } from 'react-native-paper'
import { colors } from './theme'

export const paperTheme: typeof PaperDefaults = {
  ...PaperDefaults,
  colors: {
    ...PaperDefaults.colors,
    primary: colors.accent,
    primaryContainer: colors.tint,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    outline: colors.border,
    error: colors.error,
  },
}

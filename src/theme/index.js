import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'
import dark from './dark'
import light from './light'
import { font } from './tokens'

// Each weight is a font file of its own, so the weight goes into the family and never into fontWeight.
const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, style]) => [
    variant,
    {
      ...style,
      fontFamily: /^(label|title|headline)/.test(variant) ? font.medium : font.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
      // Paper would force the app's own direction on a user's right-to-left words.
      writingDirection: 'auto',
    },
  ]),
)

function themeOf(base, roles) {
  const { raised, menu } = roles
  const elevation = { ...base.colors.elevation, level1: raised, level2: menu, level3: raised }
  return { ...base, fonts, colors: { ...base.colors, ...roles, onBackground: roles.onSurface, elevation } }
}

export const lightTheme = themeOf(MD3LightTheme, light)
export const darkTheme = themeOf(MD3DarkTheme, dark)

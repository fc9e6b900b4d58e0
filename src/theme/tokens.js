export const space = { xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 }
export const radius = { chip: 8, card: 12, sheet: 24 }
export const iconSize = { small: 16, medium: 20, large: 24, hero: 40 }
export const TOUCH_TARGET = 48

export const font = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  italic: 'Roboto_400Regular_Italic',
}

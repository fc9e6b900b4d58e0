import Color from 'color'

/** A tonal palette: the key colour at any lightness from 0 to 100. */
export const tonesOf = keyColor => lightness => Color(keyColor).lightness(lightness).hex()

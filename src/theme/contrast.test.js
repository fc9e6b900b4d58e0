import Color from 'color'
import dark from './dark'
import light from './light'

const GROUNDS = ['page', 'surface', 'raised', 'background', 'primaryContainer', 'surfaceVariant']

const PAIRS = [
  ...GROUNDS.flatMap(ground =>
    ['onSurface', 'onSurfaceVariant', 'primary', 'accent', 'error'].map(ink => [ink, ground]),
  ),
  ['onAppBar', 'appBar'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onSecondaryContainer', 'secondaryContainer'],
  ['onAccentContainer', 'accentContainer'],
  ['caution', 'cautionContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
]

test.each(Object.entries({ light, dark }))('text has a contrast of 4.5 in the %s theme', (name, roles) => {
  expect(PAIRS.filter(([ink, ground]) => Color(roles[ink]).contrast(Color(roles[ground])) < 4.5)).toEqual([])
})

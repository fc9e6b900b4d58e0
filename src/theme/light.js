import { tonesOf } from './tones'

const blue = tonesOf('#386cc7')
const slate = tonesOf('hsl(220, 35%, 57%)')
const grey = tonesOf('hsl(220, 12%, 50%)')
const teal = tonesOf('hsl(162, 60%, 57%)')
const amber = tonesOf('hsl(38, 100%, 50%)')

export default {
  appBar: blue(40),
  onAppBar: blue(100),
  primary: blue(40),
  onPrimary: blue(100),
  primaryContainer: slate(93),
  onPrimaryContainer: blue(36),
  secondaryContainer: blue(88),
  onSecondaryContainer: blue(20),
  accent: teal(26),
  onAccent: teal(100),
  accentContainer: teal(90),
  onAccentContainer: teal(18),
  caution: amber(28),
  cautionContainer: amber(90),
  error: '#CE0A24',
  onError: blue(100),
  background: slate(95),
  page: slate(100),
  surface: slate(100),
  raised: slate(100),
  menu: slate(100),
  onSurface: grey(11),
  surfaceVariant: grey(94),
  onSurfaceVariant: grey(38),
  outline: grey(52),
  outlineVariant: grey(86),
  inverseSurface: grey(20),
  inverseOnSurface: grey(96),
  inversePrimary: blue(82),
  backdrop: 'rgba(0, 0, 0, 0.5)',
}

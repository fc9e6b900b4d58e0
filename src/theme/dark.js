import { tonesOf } from './tones'

const blue = tonesOf('#acc6ff')
const night = tonesOf('#05070a')
const teal = tonesOf('hsl(162, 60%, 57%)')
const amber = tonesOf('hsl(38, 80%, 50%)')

export default {
  appBar: night(15),
  onAppBar: night(92),
  primary: blue(84),
  onPrimary: blue(14),
  primaryContainer: night(16),
  onPrimaryContainer: blue(86),
  secondaryContainer: night(30),
  onSecondaryContainer: night(94),
  accent: teal(70),
  onAccent: teal(10),
  accentContainer: teal(12),
  onAccentContainer: teal(84),
  caution: amber(75),
  cautionContainer: amber(15),
  error: '#FE8073',
  onError: night(5),
  background: night(5),
  page: night(5),
  surface: night(10),
  raised: night(13),
  menu: night(21),
  onSurface: night(92),
  surfaceVariant: night(14),
  onSurfaceVariant: night(72),
  outline: night(55),
  outlineVariant: night(24),
  inverseSurface: night(90),
  inverseOnSurface: night(10),
  inversePrimary: blue(32),
  backdrop: 'rgba(0, 0, 0, 0.65)',
}

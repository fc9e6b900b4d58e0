import { DateTime } from 'luxon'
import { useState } from 'react'
import { useTheme } from 'react-native-paper'
import { dotted } from '../../i18n/phrases'
import { font, radius, space } from '../../theme/tokens'

const INPUTS = {
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", max: '9999-12-31T23:59' },
  time: { type: 'time', pattern: 'HH:mm' },
}

/** The browser's own picker. A half-typed value is reported as null. */
export default function MomentField({ label, mode = 'datetime', value, format, onChange }) {
  const { colors, dark, fonts } = useTheme()
  const [isIncomplete, setIsIncomplete] = useState(false)
  const { type, pattern, max } = INPUTS[mode]

  function read({ target }) {
    const typed = DateTime.fromISO(target.value, { zone: format.zone, locale: 'en-US' })
    setIsIncomplete(!typed.isValid)
    onChange(typed.isValid ? typed : null)
  }

  const frame = {
    display: 'flex',
    flexDirection: 'column',
    padding: `${space.s}px ${space.l}px ${space.xs}px`,
    border: `1px solid ${colors.outline}`,
    borderRadius: radius.chip,
    color: colors.onSurfaceVariant,
    font: `${fonts.bodySmall.fontSize}px ${font.regular}`,
  }
  const input = {
    minWidth: 0,
    minHeight: space.xxl,
    padding: 0,
    border: 0,
    background: 'none',
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light',
    font: `${fonts.bodyLarge.fontSize}px ${font.regular}`,
  }
  // A time of day has no empty state, so its last whole value must not be put back while it is being typed.
  const text = !value || (isIncomplete && mode === 'time') ? '' : value.toFormat(pattern)
  return (
    <label style={frame}>
      {/* The browser's field shows no weekday, and orders day and month by its own language. */}
      {dotted(label, mode === 'datetime' && value && format.exact(value.toMillis()))}
      <input
        aria-label={label}
        type={type}
        max={max}
        style={input}
        value={text}
        onChange={read}
        onBlur={() => setIsIncomplete(false)}
      />
    </label>
  )
}

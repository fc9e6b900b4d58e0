import { DateTime } from 'luxon'
import { useState } from 'react'
import { useTheme } from 'react-native-paper'
import { dotted } from '../../i18n/phrases'
import { font, space } from '../../theme/tokens'
import Outlined, { FieldValue } from '../Outlined'
import { closedField } from './closedField'

const INPUTS = {
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", max: '9999-12-31T23:59' },
  date: { type: 'date', pattern: 'yyyy-MM-dd', max: '9999-12-31' },
  time: { type: 'time', pattern: 'HH:mm' },
}

/**
 * The browser's own picker. A half-typed value is reported as null.
 * The browser shows no weekday, and orders day and month by its own language. So the input is invisible behind the
 * app's wording of the value until it has the focus, and that wording then moves to the label.
 */
export default function MomentField({ label, mode = 'datetime', value, format, isError, onChange }) {
  const { colors, dark, fonts } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const [isIncomplete, setIsIncomplete] = useState(false)
  const { type, pattern, max } = INPUTS[mode]
  const closed = closedField(mode, value, format)

  function read({ target }) {
    const typed = DateTime.fromISO(target.value, { zone: format.zone, locale: 'en-US' })
    setIsIncomplete(!typed.isValid)
    onChange(typed.isValid ? typed : null)
  }

  function leave() {
    setIsFocused(false)
    setIsIncomplete(false)
  }

  const input = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    boxSizing: 'border-box',
    padding: `0 ${space.l}px`,
    border: 0,
    outline: 'none',
    background: 'none',
    opacity: isFocused ? 1 : 0,
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light',
    font: `${fonts.bodyLarge.fontSize}px ${font.regular}`,
  }
  // A time of day has no empty state, so its last whole value must not be put back while it is being typed.
  const text = !value || (isIncomplete && mode === 'time') ? '' : value.toFormat(pattern)
  return (
    <Outlined
      label={dotted(label, isFocused && value && mode !== 'time' && closed.text)}
      isError={isError}
      isActive={isFocused}
    >
      <FieldValue aria-hidden style={{ opacity: isFocused ? 0 : 1 }} {...closed} />
      <input
        aria-label={label}
        aria-invalid={isError}
        type={type}
        max={max}
        style={input}
        value={text}
        onChange={read}
        onFocus={() => setIsFocused(true)}
        onBlur={leave}
      />
    </Outlined>
  )
}

import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useTheme } from 'react-native-paper'
import FieldButton from '../FieldButton'
import Reveal from '../Reveal'
import { closedField } from './closedField'
import { nextFullHour } from './nextFullHour'

/**
 * A date and time, or by its `mode` a 'date' or a 'time' alone. `value` is a Luxon DateTime or null.
 * This is the iOS version, whose wheels open in place.
 */
export default function MomentField({ label, mode = 'datetime', value, format, isError, onChange }) {
  const { dark } = useTheme()
  const [isAsked, setIsAsked] = useState(false)
  const isOpen = isAsked && Boolean(value)

  function toggle() {
    Keyboard.dismiss()
    // The wheels report nothing until they are turned, so what they show at first has to be the value.
    if (!value) onChange(nextFullHour(format))
    setIsAsked(!isOpen)
  }

  return (
    <Reveal cue={isOpen}>
      <FieldButton
        label={label}
        isError={isError}
        isOpen={isOpen}
        onPress={toggle}
        {...closedField(mode, value, format)}
      />
      {isOpen && (
        <DateTimePicker
          testID='wheels'
          mode={mode}
          display='spinner'
          themeVariant={dark ? 'dark' : 'light'}
          value={value.toJSDate()}
          onValueChange={(event, date) => onChange(format.local(date.getTime()).startOf('minute'))}
        />
      )}
    </Reveal>
  )
}

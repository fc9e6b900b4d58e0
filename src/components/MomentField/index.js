import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { Keyboard, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { nextFullHour } from './nextFullHour'
import Opener from './Opener'

/**
 * A date and time, or with `mode='time'` a time of day. `value` is a Luxon DateTime or null.
 * This is the iOS version, whose wheels open in place.
 */
export default function MomentField({ label, mode = 'datetime', value, format, onChange }) {
  const { dark } = useTheme()
  const [isOpen, setIsOpen] = useState(false)

  function toggle() {
    Keyboard.dismiss()
    // The wheels report nothing until they are turned, so what they show at first has to be the value.
    if (!value) onChange(nextFullHour(format))
    setIsOpen(!isOpen || !value)
  }

  return (
    <View>
      <Opener
        label={label}
        mode={mode}
        value={value}
        format={format}
        onPress={toggle}
        aria-expanded={isOpen}
      />
      {isOpen && value && (
        <DateTimePicker
          testID='wheels'
          mode={mode}
          display='spinner'
          themeVariant={dark ? 'dark' : 'light'}
          value={value.toJSDate()}
          onValueChange={(event, date) => onChange(format.local(date.getTime()).startOf('minute'))}
        />
      )}
    </View>
  )
}

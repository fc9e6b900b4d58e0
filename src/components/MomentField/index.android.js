import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Keyboard } from 'react-native'
import { atTimeOfDay, timeOfDayOf } from '../../domain/time'
import { nextFullHour } from './nextFullHour'
import Opener from './Opener'

/** Android asks for the day and the time in two dialogs. Backing out of either changes nothing. */
export default function MomentField({ label, mode = 'datetime', value, format, onChange }) {
  const start = value ?? nextFullHour(format)

  const ask = (step, then) =>
    DateTimePickerAndroid.open({
      mode: step,
      value: start.toJSDate(),
      is24Hour: format.uses24h,
      onValueChange: (event, date) => then(format.local(date.getTime())),
    })

  // The time dialog answers with a date of its own, so only its time of day is taken.
  const askTime = day => ask('time', time => onChange(atTimeOfDay(day, timeOfDayOf(time))))

  function open() {
    Keyboard.dismiss()
    if (mode === 'time') askTime(start)
    else ask('date', askTime)
  }

  return <Opener label={label} mode={mode} value={value} format={format} onPress={open} />
}

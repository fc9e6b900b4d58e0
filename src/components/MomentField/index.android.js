import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Keyboard } from 'react-native'
import { atTimeOfDay, timeOfDayOf } from '../../domain/time'
import FieldButton from '../FieldButton'
import { closedField } from './closedField'
import { nextFullHour } from './nextFullHour'

/** Android asks for the day and the time in two dialogs. Backing out of either changes nothing. */
export default function MomentField({ label, mode = 'datetime', value, format, isError, onChange }) {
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
    else ask('date', mode === 'date' ? onChange : askTime)
  }

  return <FieldButton label={label} isError={isError} onPress={open} {...closedField(mode, value, format)} />
}

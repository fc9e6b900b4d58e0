import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { withUnit } from '../../domain/commitment/repeatForm'
import { space } from '../../theme/tokens'
import ChoiceGroup from '../ChoiceGroup'
import DayOfMonthPicker from './DayOfMonthPicker'
import EndPicker from './EndPicker'
import NumberRow from './NumberRow'
import WeekdaySelector from './WeekdaySelector'

const ONCE = 'once'
const UNITS = {
  [ONCE]: { label: 'repeat.unit.once' },
  day: { label: 'repeat.unit.day', noun: 'repeat.noun.day' },
  week: { label: 'repeat.unit.week', noun: 'repeat.noun.week' },
  month: { label: 'repeat.unit.month', noun: 'repeat.noun.month' },
  year: { label: 'repeat.unit.year', noun: 'repeat.noun.year' },
}

/** The controls that set a repeat by hand. A new pattern starts from the day of the `due`, or from today. */
export default function RepeatEditor({ due, value: repeat, format, onChange }) {
  const { t } = useTranslation()
  const date = format.local(due ?? format.now).toISODate()
  const unit = repeat?.unit ?? ONCE

  function chooseUnit(chosen) {
    if (chosen !== unit) onChange(chosen === ONCE ? null : withUnit(repeat, chosen, date))
  }

  function toggleWeekday(weekday) {
    const others = repeat.weekdays.filter(other => other !== weekday)
    const weekdays = repeat.weekdays.includes(weekday) ? others : [...others, weekday].sort()
    onChange({ ...repeat, weekdays })
  }

  return (
    <View style={styles.editor}>
      <ChoiceGroup
        label={t('repeat.label')}
        options={Object.entries(UNITS).map(([value, { label }]) => ({ value, label: t(label) }))}
        value={unit}
        onChange={chooseUnit}
        style={styles.units}
      />
      {repeat && (
        <NumberRow
          key={unit}
          before={t('repeat.interval')}
          after={t(UNITS[unit].noun, { count: repeat.every })}
          label={t('repeat.intervalLabel', { units: t(UNITS[unit].noun, { count: 2 }) })}
          value={repeat.every}
          onChange={every => onChange({ ...repeat, every })}
        />
      )}
      {unit === 'week' && <WeekdaySelector allowsSeveral chosen={repeat.weekdays} onPress={toggleWeekday} />}
      {unit === 'month' && <DayOfMonthPicker repeat={repeat} date={date} onChange={onChange} />}
      {repeat && <EndPicker repeat={repeat} date={date} format={format} onChange={onChange} />}
    </View>
  )
}

const styles = StyleSheet.create({
  editor: { gap: space.s },
  units: { columnGap: space.xs },
})

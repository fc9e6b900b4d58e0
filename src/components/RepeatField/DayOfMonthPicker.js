import { useTranslation } from 'react-i18next'
import { dayOfMonthKindOf, withDayOfMonthKind } from '../../domain/commitment/repeatForm'
import ChoiceGroup from '../ChoiceGroup'
import Hint from '../Hint'
import NumberRow from './NumberRow'
import WeekdaySelector from './WeekdaySelector'

const KINDS = { date: 'repeat.on.date', weekday: 'repeat.on.weekday', lastDay: 'repeat.on.lastDay' }
const WEEKS = [
  [1, 'repeat.week.first'],
  [2, 'repeat.week.second'],
  [3, 'repeat.week.third'],
  [4, 'repeat.week.fourth'],
  [-1, 'repeat.week.last'],
]

/** Which day of the month a monthly repeat falls on. Each kind starts from `date`. */
export default function DayOfMonthPicker({ repeat, date, onChange }) {
  const { t } = useTranslation()
  const kind = dayOfMonthKindOf(repeat)
  const change = changes => onChange({ ...repeat, ...changes })
  return (
    <>
      <Hint aria-hidden>{t('repeat.on.label')}</Hint>
      <ChoiceGroup
        label={t('repeat.on.label')}
        options={Object.entries(KINDS).map(([value, label]) => ({ value, label: t(label) }))}
        value={kind}
        onChange={chosen => chosen !== kind && onChange(withDayOfMonthKind(repeat, chosen, date))}
      />
      {kind === 'date' && (
        <NumberRow
          before={t('repeat.on.day')}
          after={t('repeat.on.ofMonth')}
          label={t('repeat.on.dayLabel')}
          value={repeat.monthDay}
          onChange={monthDay => change({ monthDay })}
        />
      )}
      {kind === 'weekday' && (
        <>
          <ChoiceGroup
            label={t('repeat.week.label')}
            options={WEEKS.map(([value, label]) => ({ value, label: t(label) }))}
            value={repeat.nth}
            onChange={nth => change({ nth })}
          />
          <WeekdaySelector chosen={[repeat.weekday]} onPress={weekday => change({ weekday })} />
        </>
      )}
    </>
  )
}

import { useTranslation } from 'react-i18next'
import { endKindOf, withEndKind } from '../../domain/commitment/repeatForm'
import ChoiceGroup from '../ChoiceGroup'
import Hint from '../Hint'
import MomentField from '../MomentField'
import NumberRow from './NumberRow'

const KINDS = { never: 'repeat.end.never', until: 'repeat.end.until', count: 'repeat.end.count' }

/** When a repeat that starts on `date` ends: never, on a date, or after a number of rounds. */
export default function EndPicker({ repeat, date, format, onChange }) {
  const { t } = useTranslation()
  const kind = endKindOf(repeat)
  return (
    <>
      <Hint aria-hidden>{t('repeat.end.label')}</Hint>
      <ChoiceGroup
        label={t('repeat.end.label')}
        options={Object.entries(KINDS).map(([value, label]) => ({ value, label: t(label) }))}
        value={kind}
        onChange={chosen => chosen !== kind && onChange(withEndKind(repeat, chosen, date))}
      />
      {kind === 'until' && (
        <MomentField
          label={t('repeat.end.lastDay')}
          mode='date'
          value={repeat.until ? format.local({ dueDay: repeat.until }) : null}
          format={format}
          onChange={day => onChange({ ...repeat, until: day?.toISODate() ?? '' })}
        />
      )}
      {kind === 'count' && (
        <NumberRow
          before={t('repeat.end.after')}
          after={t('repeat.noun.time', { count: repeat.count })}
          label={t('repeat.end.countLabel')}
          value={repeat.count}
          onChange={count => onChange({ ...repeat, count })}
        />
      )}
    </>
  )
}

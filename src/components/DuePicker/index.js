import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { tomorrowMorning } from '../../domain/commitment/quickOptions'
import { space } from '../../theme/tokens'
import InlineButton from '../InlineButton'
import MomentField from '../MomentField'
import Reveal from '../Reveal'
import DueProblem from './DueProblem'
import QuickOptions from './QuickOptions'
import { useDayOrTime } from './useDayOrTime'

/**
 * The quick options and the picker for a time or a whole day. `value` and `movedFrom` are dues, and `problem` is
 * from useDueProblem. Only a problem needs `onUseTomorrow`.
 */
export default function DuePicker(props) {
  const { value, movedFrom, problem, format, onChange, onQuickOption = onChange, onUseTomorrow } = props
  const { t } = useTranslation()
  const { now, zone } = format
  const { isDay, pick, toggle } = useDayOrTime({ value, movedFrom, format, onChange })

  return (
    <View style={[styles.picker, props.style]}>
      <QuickOptions value={value} movedFrom={movedFrom} format={format} onChoose={onQuickOption} />
      <View>
        <Reveal cue={problem} style={styles.field}>
          <MomentField
            label={t('picker.label')}
            mode={isDay ? 'date' : 'datetime'}
            value={value && format.local(value)}
            format={format}
            isError={Boolean(problem)}
            onChange={pick}
          />
          <DueProblem kind={problem?.kind} onUseTomorrow={() => onUseTomorrow(tomorrowMorning(now, zone))} />
        </Reveal>
        <InlineButton
          role='checkbox'
          aria-checked={isDay}
          icon={isDay ? 'checkbox-marked' : 'checkbox-blank-outline'}
          label={t('picker.anyTime')}
          onPress={toggle}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: space.s },
  field: { gap: space.xs },
})

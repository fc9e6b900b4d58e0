import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import Choice from '../../components/Choice'
import { askLaterOptions } from '../../domain/commitment/notYet'
import { toMs } from '../../domain/time'
import { selectFormat, selectScheduleContext } from '../../redux/selectors'
import { space } from '../../theme/tokens'

const LABELS = { hour: 'askLater.hour', evening: 'askLater.evening', morning: 'askLater.morning' }

/** The one-tap times for being asked again, each showing when the app would ask. `onPick` adds the Pick button. */
export default function AskLaterOptions({ commitment, onChoose, onPick }) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const scheduleContext = useSelector(selectScheduleContext)
  return (
    <View role='group' aria-label={t('answer.askLater')} style={styles.options}>
      {askLaterOptions(commitment, scheduleContext).map(({ key, askAt, at }) => (
        <Choice
          key={key}
          label={t(LABELS[key])}
          // Quiet hours can hold it until another day than the label suggests.
          caption={at === toMs(askAt) ? format.time(at) : format.stamp(at)}
          onPress={() => onChoose(askAt)}
          style={styles.option}
        />
      ))}
      {onPick && (
        <Choice
          label={t('askLater.pick')}
          caption={t('askLater.aTime')}
          onPress={onPick}
          style={styles.option}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  option: { minWidth: '20%' },
})

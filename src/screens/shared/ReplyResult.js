import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import Button from '../../components/Button'
import Hint from '../../components/Hint'
import Reveal from '../../components/Reveal'
import TintedCard from '../../components/TintedCard'
import { useAnnouncement } from '../../components/useAnnouncement'
import { selectFormat, selectFreeNotYets, selectScheduleContext } from '../../redux/selectors'
import { space } from '../../theme/tokens'
import { describeReading } from './describeReading'

const PROBLEMS = { failed: 'reply.failed', unclear: 'reply.unclear', unchanged: 'reply.unchanged' }

function Understood({ commitment, action, onApply, children }) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const scheduleContext = useSelector(selectScheduleContext)
  const freeNotYets = useSelector(state => selectFreeNotYets(state, commitment))
  const { question, notes } = describeReading(commitment, action, { format, scheduleContext, freeNotYets })
  useAnnouncement([question, ...notes].join(' '))
  return (
    <TintedCard style={styles.card}>
      <View role='status'>
        <Text variant='titleMedium'>{question}</Text>
        {notes.map(note => (
          <Hint key={note}>{note}</Hint>
        ))}
      </View>
      <View style={styles.buttons}>
        <Button mode='contained' onPress={onApply}>
          {t('reply.apply')}
        </Button>
        {children}
      </View>
    </TintedCard>
  )
}

/** Under the reply box: how the reply was read, once it has been sent, and a button that keeps it as a note. */
export default function ReplyResult({ commitment, reading, isOverlong, onApply, onKeep }) {
  const { t } = useTranslation()
  const keep = (
    <Button compact disabled={isOverlong} onPress={onKeep}>
      {t('reply.keep')}
    </Button>
  )
  return (
    <Reveal cue={reading}>
      {reading?.type ? (
        <Understood commitment={commitment} action={reading} onApply={onApply}>
          {keep}
        </Understood>
      ) : (
        <>
          <Hint isError>{reading && t(PROBLEMS[reading])}</Hint>
          <View style={[styles.buttons, styles.alone]}>{keep}</View>
        </>
      )}
    </Reveal>
  )
}

const styles = StyleSheet.create({
  card: { marginTop: space.xs, paddingVertical: space.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  alone: { marginLeft: -space.s },
})

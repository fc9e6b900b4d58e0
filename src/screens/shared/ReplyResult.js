import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import Button from '../../components/Button'
import Hint from '../../components/Hint'
import Reveal from '../../components/Reveal'
import TintedCard from '../../components/TintedCard'
import { useAnnouncement } from '../../components/useAnnouncement'
import { space } from '../../theme/tokens'

const PROBLEMS = { failed: 'reply.failed', unclear: 'reply.unclear', unchanged: 'reply.unchanged' }

const MEANINGS = {
  done: 'reply.meaning.done',
  not_yet: 'reply.meaning.notYet',
  cancel: 'reply.meaning.cancel',
  reschedule: 'reply.meaning.reschedule',
}

function Understood({ action, format, onApply, children }) {
  const { t } = useTranslation()
  const meaning =
    action.type === 'reschedule' && action.dueAt
      ? t('reply.meaning.rescheduleTo', { when: format.soon(action) })
      : t(MEANINGS[action.type])
  const question = t('reply.understood', { meaning })
  useAnnouncement(question)
  return (
    <TintedCard style={styles.card}>
      <Text variant='titleMedium' role='status'>
        {question}
      </Text>
      <View style={styles.buttons}>
        <Button mode='contained' onPress={onApply}>
          {t('reply.apply')}
        </Button>
        {children}
      </View>
    </TintedCard>
  )
}

/** What follows the words in the reply box: how they were read, if they were, and the offer to keep them. */
export default function ReplyResult({ reading, isOverlong, format, onApply, onKeep }) {
  const { t } = useTranslation()
  const keep = (
    <Button compact disabled={isOverlong} onPress={onKeep}>
      {t('reply.keep')}
    </Button>
  )
  return (
    <Reveal cue={reading}>
      {reading?.type ? (
        <Understood action={reading} format={format} onApply={onApply}>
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

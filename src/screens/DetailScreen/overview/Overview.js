import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Button from '../../../components/Button'
import Heading from '../../../components/Heading'
import StatusChips from '../../../components/StatusChips'
import { summarise } from '../../../domain/history/dueHistory'
import { isOpen } from '../../../domain/commitment/lifecycle'
import { space } from '../../../theme/tokens'
import ReplyBox from '../../shared/ReplyBox'
import Facts from './Facts'
import LinkedText from '../LinkedText'
import OutcomeCard from './OutcomeCard'
import Track from './Track'

const LONG_TITLE = 60

/** Everything above the timeline. */
export default function Overview({
  commitment,
  hasPro,
  scheduleContext,
  format,
  onAnswer,
  onPromiseAgain,
  onOpenPerson,
}) {
  const { t } = useTranslation()
  const summary = useMemo(() => summarise(commitment, scheduleContext.now), [commitment, scheduleContext.now])
  const story = { commitment, summary, format }

  return (
    <View style={styles.overview}>
      <View style={styles.top}>
        <Heading variant={commitment.title.length > LONG_TITLE ? 'titleLarge' : 'headlineSmall'}>
          <LinkedText text={commitment.title} />
        </Heading>
        {isOpen(commitment) ? (
          <StatusChips commitment={commitment} format={format} />
        ) : (
          <>
            <OutcomeCard {...story} onDate={doneAt => onAnswer({ type: 'set_done_time', doneAt })} />
            <View style={styles.buttons}>
              <Button mode='outlined' onPress={onPromiseAgain} style={styles.button}>
                {t('detail.promiseAgain')}
              </Button>
              <Button mode='outlined' onPress={() => onAnswer({ type: 'reopen' })} style={styles.button}>
                {t('answer.reopen')}
              </Button>
            </View>
          </>
        )}
        <Facts {...story} hasPro={hasPro} scheduleContext={scheduleContext} onOpenPerson={onOpenPerson} />
      </View>
      <Track {...story} />
      <ReplyBox commitment={commitment} ground='page' />
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.xs },
  top: { gap: space.s },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, marginBottom: space.xs },
  button: { flexGrow: 1, minWidth: '45%' },
})

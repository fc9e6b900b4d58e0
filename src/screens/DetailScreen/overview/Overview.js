import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Button from '../../../components/Button'
import Heading from '../../../components/Heading'
import StatusChips from '../../../components/StatusChips'
import { isOpen, isRepeating } from '../../../domain/commitment/state'
import { summaryOf } from '../../../domain/history/timeline'
import { space } from '../../../theme/tokens'
import ReplyBox from '../../shared/ReplyBox'
import LinkedText from '../LinkedText'
import RoundStrip from '../rounds/RoundStrip'
import { usePromiseAgain } from '../usePromiseAgain'
import Facts from './Facts'
import OutcomeCard from './OutcomeCard'
import Track from './Track'

const LONG_TITLE = 60

function ResolvedButtons({ id, onReopen }) {
  const { t } = useTranslation()
  const promiseAgain = usePromiseAgain(id)
  return (
    <View style={styles.buttons}>
      <Button mode='outlined' onPress={promiseAgain} style={styles.button}>
        {t('detail.promiseAgain')}
      </Button>
      <Button mode='outlined' onPress={onReopen} style={styles.button}>
        {t('answer.reopen')}
      </Button>
    </View>
  )
}

/** Everything above the timeline. */
export default function Overview({
  commitment,
  hasPro,
  scheduleContext,
  format,
  onAnswer,
  onOpenPerson,
  onOpenRound,
}) {
  const summary = useMemo(() => summaryOf(commitment, scheduleContext.now), [commitment, scheduleContext.now])
  const shared = { commitment, summary, format }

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
            <OutcomeCard {...shared} onSetDoneTime={doneAt => onAnswer({ type: 'set_done_time', doneAt })} />
            <ResolvedButtons id={commitment.id} onReopen={() => onAnswer({ type: 'reopen' })} />
          </>
        )}
        <Facts {...shared} hasPro={hasPro} scheduleContext={scheduleContext} onOpenPerson={onOpenPerson} />
      </View>
      {isRepeating(commitment) ? (
        <RoundStrip commitment={commitment} format={format} onOpenRound={onOpenRound} />
      ) : (
        <Track {...shared} />
      )}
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

import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'
import Button from '../../components/Button'
import Hint from '../../components/Hint'
import { isRepeating } from '../../domain/commitment/state'
import { selectFreeNotYets } from '../../redux/selectors'
import { space } from '../../theme/tokens'
import AskLaterOptions from '../shared/AskLaterOptions'
import { useAnswer } from '../shared/useAnswer'
import NotYetButton from './NotYetButton'

// On a screen lower than this, Cancel shares Reschedule's line so that all the answers stay in view.
const TALL_SCREEN = 700

/** Check-in's buttons. A round that has passed can only be marked as done or skipped. */
export default function Answers({ commitment, hasPassed }) {
  const { t } = useTranslation()
  const isTall = useWindowDimensions().height >= TALL_SCREEN
  const needsPro = useSelector(state => selectFreeNotYets(state, commitment) === 0)
  const answerCommitment = useAnswer(commitment.id)
  const answer = (type, fields) => answerCommitment({ type, round: commitment.round, ...fields })
  const skip = isRepeating(commitment) && (
    <Button mode='outlined' style={styles.shared} onPress={() => answer('skip')}>
      {t('answer.skip')}
    </Button>
  )

  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      alwaysBounceVertical={false}
      style={styles.footer}
      contentContainerStyle={styles.answers}
    >
      <Button mode='contained' icon='check' onPress={() => answer('done')}>
        {t('answer.done')}
      </Button>
      {hasPassed ? (
        skip
      ) : (
        <>
          <NotYetButton commitment={commitment} onPress={() => answer('not_yet')} />
          <Hint variant='bodySmall'>{t(needsPro ? 'checkIn.askLaterNeedsPro' : 'checkIn.askLater')}</Hint>
          <AskLaterOptions
            commitment={commitment}
            onChoose={askAt => answer('not_yet', { askAt })}
            onPick={() => answer('ask_later')}
          />
          <View style={styles.line}>
            <Button mode='outlined' style={styles.shared} onPress={() => answer('reschedule')}>
              {t('answer.reschedule')}
            </Button>
            {skip}
            <Button style={isTall ? styles.ownLine : styles.shared} onPress={() => answer('cancel')}>
              {t('checkIn.cancel')}
            </Button>
          </View>
        </>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // With large text the answers scroll, so that the question keeps some room.
  footer: { flexGrow: 0, maxHeight: '58%' },
  answers: { paddingHorizontal: space.l, paddingVertical: space.s, gap: space.s },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, rowGap: space.xs },
  shared: { flexGrow: 1 },
  ownLine: { width: '100%' },
})

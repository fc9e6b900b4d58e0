import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import Choice from '../../components/Choice'
import Hint from '../../components/Hint'
import Sheet from '../../components/Sheet'
import { roundsThatDoneMayMean } from '../../domain/commitment/roundChoices'
import { roundOf } from '../../domain/commitment/rounds'
import { isRepeating } from '../../domain/commitment/state'
import { standingOf } from '../../i18n/phrases'
import { selectFormat } from '../../redux/selectors'
import { withOpenSeries } from '../shared/withOpenCommitment'
import { useAnswerSheet } from './useAnswerSheet'

const PAST_STATUSES = { noAnswer: 'whichRound.noAnswer', notYet: 'whichRound.notYet' }

// A link can open the sheet although Done is not in doubt, and it then offers the present round alone.
const questionAbout = (commitment, { now, zone }) =>
  roundsThatDoneMayMean(commitment, now, zone) ?? {
    rounds: [
      isRepeating(commitment) ? roundOf(commitment, commitment.round, zone) : { ...commitment, id: null },
    ],
  }

/** Asks which round Done is meant for, naming the dates. */
function WhichRoundSheet({ commitment }) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const { finish, close } = useAnswerSheet(commitment)
  // The choices are fixed on opening, so that the clock cannot change them under the user's finger.
  const [{ reason, rounds }] = useState(() => questionAbout(commitment, format))
  return (
    <Sheet title={t(reason === 'early' ? 'whichRound.early' : 'whichRound.title')} onClose={close}>
      <Hint numberOfLines={3}>{commitment.title}</Hint>
      {rounds.map(round => (
        <Choice
          key={round.id}
          label={t('whichRound.doneFor', { when: format.moment(round) })}
          caption={
            PAST_STATUSES[round.status] ? t(PAST_STATUSES[round.status]) : standingOf(round, format).text
          }
          onPress={() => finish({ type: 'done', round: round.id })}
        />
      ))}
    </Sheet>
  )
}

export default withOpenSeries(WhichRoundSheet)

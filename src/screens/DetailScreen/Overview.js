import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider, useTheme } from 'react-native-paper'
import Heading from '../../components/Heading'
import StatusChips from '../../components/StatusChips'
import TintedCard from '../../components/TintedCard'
import { isOpen } from '../../domain/lifecycle'
import { questionFor } from '../../i18n/phrases'
import { space } from '../../theme/tokens'
import ReplyBox from '../shared/ReplyBox'
import { checkinFact, dueFact, outcomeOf, whomFact } from './describeCommitment'
import Fact from './Fact'
import OutcomeCard from './OutcomeCard'
import OwnWords from './OwnWords'
import Track from './Track'

/** Everything above the timeline's rows. */
export default function Overview({ commitment, summary, hasPro, format, onAnswer }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { title, state, rawText, source } = commitment
  const facts = [dueFact(commitment, summary, format), whomFact(commitment), checkinFact(commitment, hasPro)]

  return (
    <>
      <View style={styles.overview}>
        <View style={styles.title}>
          <Heading variant={title.length > 60 ? 'titleLarge' : 'headlineSmall'}>{title}</Heading>
          <StatusChips commitment={commitment} format={format} />
        </View>
        {!isOpen(commitment) && (
          <OutcomeCard
            isDone={state === 'done'}
            {...outcomeOf(commitment, summary, format)}
            onReopen={() => onAnswer({ type: 'reopen' })}
          />
        )}
        <View style={styles.facts}>
          {facts.map(fact => fact && <Fact key={fact.icon} {...fact} />)}
          <OwnWords text={rawText} source={source} />
        </View>
        <Track commitment={commitment} firstDueAt={summary.firstDue.dueAt} format={format} />
        {state === 'needs_checkin' && (
          <TintedCard>
            <Heading style={{ color: colors.onPrimaryContainer }}>{questionFor(title)}</Heading>
            <ReplyBox commitment={commitment} ground='primaryContainer' />
          </TintedCard>
        )}
        {state === 'active' && <ReplyBox commitment={commitment} ground='page' />}
      </View>
      <Divider bold />
      <Heading style={styles.timeline}>{t('timeline.title')}</Heading>
    </>
  )
}

const styles = StyleSheet.create({
  overview: { padding: space.l, paddingBottom: space.xl, gap: space.l },
  title: { gap: space.s },
  facts: { gap: space.m },
  timeline: { padding: space.l, paddingBottom: space.s },
})

import { summarise } from '../../domain/history'
import { isOpen } from '../../domain/lifecycle'
import { timelineRows } from '../../domain/timeline'
import i18n from '../../i18n'
import { createFormat } from '../../i18n/format'
import { dotted, standingOf } from '../../i18n/phrases'
import { dueFact, outcomeOf, whomFact } from './describeCommitment'
import { describeRow, sentenceOf } from './describeRow'

const { t } = i18n

/** The status and history for the share sheet, with dates that stay true whenever they are read. */
export function asPlainText(commitment, watch, { now, zone, uses24h }) {
  const format = createFormat({ now, zone, uses24h, isLasting: true })
  const summary = summarise(commitment, now)
  const due = dueFact(commitment, summary, format)
  const status = isOpen(commitment)
    ? [dotted(t(`state.${commitment.state}`), standingOf(commitment, format).text)]
    : Object.values(outcomeOf(commitment, summary, format))
  const top = [commitment.title, ...status, due.text, due.detail, whomFact(commitment)?.text].filter(Boolean)
  const history = timelineRows(commitment, watch).map(row =>
    row.type === 'day' ? format.heading(row.at) : `- ${sentenceOf(describeRow(row, format))}`,
  )
  return [...top, '', t('timeline.title'), ...history].join('\n')
}

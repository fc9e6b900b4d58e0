import { isSameDue } from '../../domain/commitment/due'
import { summarise } from '../../domain/history/dueHistory'
import { isOpen, needsYou } from '../../domain/commitment/lifecycle'
import { timelineRows } from '../../domain/history/timeline'
import i18n from '../../i18n'
import { createFormat } from '../../i18n/format'
import { dotted, standingOf } from '../../i18n/phrases'
import { describeDue, describeOutcome, ownWordsOf } from './overview/describeCommitment'
import { describeRow, sentenceOf } from './timeline/describeRow'

const { t } = i18n

// Every line is marked, so that none of the user's can pass for one of the app's.
const quoted = text => text.split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/).map(line => `  > ${line}`.trimEnd())

function statusOf(commitment, summary, format) {
  if (isOpen(commitment)) {
    const state = t(needsYou(commitment) ? 'state.needs_checkin' : 'state.active')
    return [dotted(state, standingOf(commitment, format).text)]
  }
  const { headline, figures } = describeOutcome(commitment, summary, format)
  return [headline, figures]
}

function linesOf(row, format) {
  if (row.type === 'run') return []
  if (row.type === 'day') return [format.heading(row.at)]
  const line = `- ${sentenceOf(describeRow(row, format))}`
  const { kind, via, note } = row.event ?? {}
  if (!note) return [line]
  const label = kind === 'note' ? [] : [`  ${t(via === 'ai_reply' ? 'shared.reply' : 'shared.note')}`]
  return [line, ...label, ...quoted(note)]
}

/** The status and whole history for the share sheet, with dates that stay true whenever they are read. */
export function asPlainText(commitment, scheduleContext, { now, zone, uses24h }) {
  const format = createFormat({ now, zone, uses24h, isLasting: true })
  const summary = summarise(commitment, now)
  const { title, forWhom } = commitment
  const words = ownWordsOf(commitment)
  const top = [
    title,
    ...statusOf(commitment, summary, format),
    describeDue(commitment, summary, format),
    !isSameDue(summary.firstDue, commitment) && t('shared.firstDue', { when: format.when(summary.firstDue) }),
    forWhom && t('common.forWhom', { name: forWhom }),
    ...(words ? [t('shared.words'), ...quoted(words)] : []),
    t('shared.asOf', { when: format.exact(now), zone: format.local(now).zoneName }),
  ]
  const history = timelineRows(commitment, { ...scheduleContext, isUnfolded: () => true })
  return [
    ...top.filter(Boolean),
    '',
    t('timeline.title'),
    ...history.flatMap(row => linesOf(row, format)),
  ].join('\n')
}

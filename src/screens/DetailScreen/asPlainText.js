import { isSameDue } from '../../domain/commitment/due'
import { isOpen, needsYou } from '../../domain/commitment/state'
import { summaryOf, timelineRows } from '../../domain/history/timeline'
import i18n from '../../i18n'
import { createFormat } from '../../i18n/format'
import { dotted, standingOf } from '../../i18n/phrases'
import { describeRecord } from '../../i18n/recordPhrases'
import { describeDue, describePattern, describePause, ownWordsOf } from './overview/describeCommitment'
import { describeResolved } from './overview/describeOutcome'
import { describeHeading, describeRow, sentenceOf } from './timeline/describeRow'

const { t } = i18n

// Every line of the user's own text is marked, so that none can be mistaken for an entry that the app wrote.
const quoted = text => text.split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/).map(line => `  > ${line}`.trimEnd())

function statusLines(commitment, summary, format) {
  if (isOpen(commitment)) {
    const state = t(needsYou(commitment) ? 'state.needs_checkin' : 'state.active')
    return [dotted(state, standingOf(commitment, format).text), describeRecord(commitment, format.zone)]
  }
  const { headline, lines } = describeResolved(commitment, summary, format)
  return [headline, ...lines]
}

function noteLines({ kind, via, note }) {
  if (!note) return []
  const label = kind === 'note' ? [] : [`  ${t(via === 'ai_reply' ? 'shared.reply' : 'shared.note')}`]
  return [...label, ...quoted(note)]
}

function rowLines(row, format) {
  if (row.type === 'run') return []
  if (row.type === 'heading') return [describeHeading(row, format)]
  if (row.type === 'note') return noteLines(row.event)
  return [`- ${sentenceOf(describeRow(row, format))}`, ...noteLines(row.event ?? {})]
}

/**
 * The status and history for the share sheet, with dates that stay true whenever they are read. As on the screen,
 * an earlier round is one line with its notes.
 */
export function asPlainText(commitment, scheduleContext, { now, zone, uses24h }) {
  const format = createFormat({ now, zone, uses24h, isReadLater: true })
  const summary = summaryOf(commitment, now)
  const { title, forWhom } = commitment
  const words = ownWordsOf(commitment)
  const due = describeDue(commitment, summary, format)
  const top = [
    title,
    ...statusLines(commitment, summary, format),
    due,
    due &&
      !isSameDue(summary.firstDue, commitment) &&
      t('shared.firstDue', { when: format.when(summary.firstDue) }),
    describePattern(commitment, format),
    describePause(commitment, format),
    forWhom && t('common.forWhom', { name: forWhom }),
    ...(words ? [t('shared.words'), ...quoted(words)] : []),
    t('shared.asOf', { when: format.exact(now), zone: format.local(now).zoneName }),
  ]
  const rows = timelineRows(commitment, { ...scheduleContext, isUnfolded: key => key.startsWith('run-') })
  return [
    ...top.filter(Boolean),
    '',
    t('timeline.title'),
    ...rows.flatMap(row => rowLines(row, format)),
  ].join('\n')
}

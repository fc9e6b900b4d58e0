import { isOpen, isRepeating } from '../domain/commitment/state'
import { recordOf, wasStopped } from '../domain/history/record'
import i18n from '.'

const { t } = i18n

/** "Done 5 of the last 6" for what `recordOf` gives, or null while no round counts. */
export const recordInWords = ({ done, counted }) =>
  counted > 0 ? t('rounds.record', { done, count: counted }) : null

/** A repeating commitment's record in words. Null for a one-off. */
export const describeRecord = (commitment, zone) =>
  isRepeating(commitment) ? recordInWords(recordOf(commitment, zone)) : null

/** "Stopped" or "Ended" for a series that is over. Null for any other commitment. */
export function describeSeriesEnd(commitment) {
  if (!isRepeating(commitment) || isOpen(commitment)) return null
  return t(wasStopped(commitment) ? 'rounds.stopped' : 'rounds.ended')
}

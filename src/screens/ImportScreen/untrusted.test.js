import * as fc from 'fast-check'
import { catchUp } from '../../domain/schedule/checkins'
import { advance } from '../../domain/commitment/lifecycle'
import { isOpen } from '../../domain/commitment/state'
import { planNotifications } from '../../domain/schedule/plan'
import { DAY, toIso, toMs } from '../../domain/time'
import file from '../../storage/formats/fixtures/export3.json'
import { parseExport } from '../../storage/export/importFile'
import { isCommitment } from '../../storage/formats/commitment'
import { contextAt } from '../../testing/builders'
import { withValueAt } from '../../testing/storedApp'
import { asPlainText } from '../DetailScreen/asPlainText'

const later = contextAt(toMs(file.exportedAt) + 2 * DAY)
const texts = file.commitments.filter(one => one.events.length < 20).map(one => JSON.stringify(one))
const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(
    undefined,
    null,
    {},
    '',
    'done',
    'active',
    'edited',
    'note',
    'reopened',
    'rescheduled',
    'checkin_sent',
    'skipped',
  ),
  fc.constantFrom(
    toIso(0),
    '0000-01-01T00:00:00.000Z',
    '9999-12-31T23:59:59.999Z',
    '9999-12-31',
    '2020-02-29',
    'on_time',
  ),
)

test('whatever a changed file gets in can be planned, described, answered and stored', () => {
  const property = fc.property(fc.constantFrom(...texts), fc.nat(), junk, (text, index, value) => {
    const commitments = [JSON.parse(withValueAt(index, value)(text))]
    for (const one of parseExport(JSON.stringify({ ...file, commitments })).commitments) {
      const current = catchUp(one, {}, later)
      planNotifications([current].filter(isOpen), later)
      const answered = advance(
        current,
        { type: isOpen(current) ? 'not_yet' : 'reopen', round: one.round },
        later,
      )
      for (const version of [current, answered]) {
        asPlainText(version, later, { now: later.now, zone: later.settings.timezone, uses24h: true })
        expect(isCommitment(version)).toBe(true)
      }
    }
  })
  fc.assert(property, { seed: 1, numRuns: 2000, includeErrorInReport: true })
})

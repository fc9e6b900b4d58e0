import * as fc from 'fast-check'
import { dueAtTime, dueOnDay } from '../domain/commitment/due'
import { create } from '../domain/commitment/editing'
import { leadsFor } from '../domain/commitment/lead'
import { upcomingAlerts } from '../domain/schedule/alerts'
import { DAY, inZone, MINUTE, toMs } from '../domain/time'
import { createFormat } from '../i18n/format'
import { leadOf } from '../i18n/phrases'
import { contextAt, NOW } from '../testing/builders'
import { describeLead, describeKeptCheckin } from './describeLead'

const QUIET = { quietStart: '22:00', quietEnd: '07:00' }
const timed = time => dueAtTime(toMs(time))

function seenAt(now, settings) {
  const scheduleContext = contextAt(now, settings)
  return [scheduleContext, createFormat({ now, zone: scheduleContext.settings.timezone, uses24h: true })]
}

test.each([
  [null, 60, '1 hour before', undefined],
  [timed('2027-01-06T10:30Z'), 60, 'at the due time', '“1 hour before” has already passed'],
  [timed('2027-01-07T07:30Z'), 60, 'tomorrow, 07:00', 'Quiet hours hold the check-in until tomorrow, 07:00'],
  [dueOnDay('2027-01-07', NOW, 'UTC'), 1440, 'that morning, 09:00', '“The day before” has already passed'],
])('%j with a lead of %i reads "%s"', (due, leadMin, words, note) => {
  expect(describeLead(due, leadMin, ...seenAt(NOW, QUIET))).toEqual({ words, note })
})

test('whatever the field says, before saving or after, is when the first notification comes', () => {
  const cases = fc.record({
    now: fc.integer({ min: NOW, max: NOW + 365 * DAY }),
    ahead: fc.integer({ min: 2 * MINUTE, max: 9 * DAY }),
    isDay: fc.boolean(),
    leadMin: fc.constantFrom(...leadsFor(null)),
    timezone: fc.constantFrom('Europe/London', 'America/New_York', 'Australia/Lord_Howe'),
    quiet: fc.constantFrom({}, QUIET, { quietStart: '08:00', quietEnd: '18:00' }),
  })
  fc.assert(
    fc.property(cases, ({ now, ahead, isDay, leadMin, timezone, quiet }) => {
      const [scheduleContext, format] = seenAt(now, { timezone, ...quiet })
      const due = isDay
        ? dueOnDay(inZone(now + ahead, timezone).toISODate(), now, timezone)
        : dueAtTime(now + ahead)
      const saved = create({ rawText: 'Call mum', ...due, leadMin }, scheduleContext)
      const { fireAt } = upcomingAlerts(saved, scheduleContext).next().value
      const daysBefore = format.daysAway(due) - format.daysAway(fireAt)
      const truths = [
        format.when(fireAt),
        !isDay && toMs(due.dueAt) >= fireAt && leadOf((toMs(due.dueAt) - fireAt) / MINUTE),
        isDay && daysBefore === 0 && format.time(fireAt) < '12:00' && `that morning, ${format.time(fireAt)}`,
        isDay && daysBefore > 1 && `${daysBefore} days before, ${format.time(fireAt)}`,
        isDay && daysBefore === 1 && `the day before, ${format.time(fireAt)}`,
      ]
      expect(truths).toContain(describeLead(due, leadMin, scheduleContext, format).words)
      expect(truths).toContain(describeKeptCheckin(saved, saved.leadMin, scheduleContext, format).words)
    }),
    { numRuns: 500, seed: 1 },
  )
})

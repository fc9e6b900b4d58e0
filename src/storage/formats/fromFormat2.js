// Format 2 is release 1.1.0's. It knew no repeats (`patterns` and `round`), and kept no zone but the one in the settings.

const commitmentFields = (fields, { upgradeZone }) => ({
  ...fields,
  dueZone: upgradeZone,
  patterns: [],
  round: null,
})

const commitment = ({ events, ...fields }, context) => ({
  ...commitmentFields(fields, context),
  events: events.map(event => ({ ...event, zone: context.upgradeZone, round: null })),
})

// Two values only pass through the settings, and smallRows.js moves them on. `upgradeZone` is the zone that old events
// are given. `pinned` held the notification times that a change of zone or quiet hours had fixed, which are now the
// notifications' `timeOverrides`.
const settings = ({ pinned = [], ...chosen }) => ({
  ...chosen,
  ...(chosen.timezone && { upgradeZone: chosen.timezone }),
  timeOverrides: pinned,
})

const NEW_KINDS = { first: 'checkin', again: 'nudge' }

const notifications = row => ({
  ...row,
  scheduled: row.scheduled.map(one => ({ ...one, kind: NEW_KINDS[one.kind] ?? one.kind, round: null })),
})

export const fromFormat2 = { commitment, commitmentFields, settings, notifications }

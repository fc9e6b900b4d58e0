import { aCommitment, contextAt, NOW } from '../../testing/builders'
import { isCheckin } from '../commitment/events'
import { advance } from '../commitment/lifecycle'
import { addNote, annotate } from '../commitment/notes'
import { roundOf } from '../commitment/rounds'
import { catchUp } from '../schedule/checkins'
import { inPhoneZone } from '../schedule/travel'
import { DAY, HOUR } from '../time'
import { combineVersions } from './combineVersions'

const ZONE = 'Europe/London'

// Each step is a function of the commitment and the context, or a number of hours to let pass.
function after(commitment, steps) {
  let now = NOW
  return steps.reduce((one, step) => {
    if (typeof step === 'number') return catchUp(one, {}, contextAt((now += step * HOUR)))
    return step(one, contextAt((now += 1000)))
  }, commitment)
}

const act = (type, fields) => (one, context) => advance(one, { type, round: one.round, ...fields }, context)
const [done, notYet, skip, cancel, reopen] = ['done', 'not_yet', 'skip', 'cancel', 'reopen'].map(type =>
  act(type),
)
const rename = (one, context) => advance(one, { ...one, type: 'edit', title: 'Renamed' }, context)
const note = text => (one, context) => addNote(one, text, context)
const rewrite = text => (one, context) => annotate(one, one.events[1].id, text, context)

const idsOf = events => events.map(({ id }) => id)
const notesOf = ({ events }) => events.flatMap(event => event.note ?? [])
const checkinsOf = ({ events }) => events.filter(isCheckin)

describe('a one-off', () => {
  const start = after(aCommitment(), [note('First')])

  test.each([
    ['nothing', [], []],
    ['an older version', [done], []],
    ['only a check-in', [], [48]],
    ['a note that was changed here', [rewrite('Second')], []],
    ['a note that was removed here', [rewrite('')], [48]],
  ])('stays the very same when the file has %s', (_, here, inFile) => {
    const ours = after(start, here)
    const { commitment, isConflict } = combineVersions(ours, after(start, inFile))
    expect(commitment).toBe(ours)
    expect(isConflict).toBe(false)
  })

  test.each([
    [[], [done], 'done', ['First'], false],
    [[done], [notYet], 'done', ['First'], true],
    [[notYet], [done], 'active', ['First'], true],
    [[note('Ours')], [done], 'done', ['First', 'Ours'], false],
    [[rewrite('')], [done], 'done', [], false],
    [[], [rewrite('Theirs')], 'active', ['Theirs'], false],
    [[], [rewrite('')], 'active', [], false],
    [[rewrite('')], [rewrite('Theirs')], 'active', ['Theirs'], false],
    [[rewrite('Ours')], [rewrite('Theirs')], 'active', ['Ours\n\nTheirs'], false],
    [[done], [act('not_yet', { note: 'Waiting' })], 'done', ['First', 'Waiting'], true],
  ])('case %# ends as its state, notes and conflict should', (here, inFile, state, notes, isConflict) => {
    const result = combineVersions(after(start, here), after(start, inFile))
    expect([result.commitment.state, notesOf(result.commitment), result.isConflict]).toEqual([
      state,
      notes,
      isConflict,
    ])
  })

  test('takes the file’s side of a conflict when asked, and keeps the note of our answer', () => {
    const ours = after(start, [act('done', { note: 'Posted it' })])
    const { commitment } = combineVersions(ours, after(start, [notYet]), { prefersTheirs: true })
    expect([commitment.state, notesOf(commitment)]).toEqual(['active', ['First', 'Posted it']])
  })

  test('keeps our check-in in place of the file’s own copy of it', () => {
    const ours = after(start, [48])
    const { commitment } = combineVersions(ours, after(start, [30, done]))
    expect([commitment.state, checkinsOf(commitment)]).toEqual(['done', checkinsOf(ours)])
  })

  test('does not log our check-in again when the file was exported before it', () => {
    const ours = after(start, [48])
    const { commitment } = combineVersions(ours, after(start, [rename]))
    const later = catchUp(commitment, {}, contextAt(NOW + 3 * DAY))
    expect([later.title, checkinsOf(later)]).toEqual(['Renamed', checkinsOf(ours)])
  })

  test('keeps a note that 1.0.0 changed without a trace', () => {
    const { noteEdits, ...ours } = after(start, [rewrite('Second')])
    expect(notesOf(combineVersions(ours, after(start, [done])).commitment)).toEqual(['First\n\nSecond'])
  })

  test('keeps our zones where an older file was given others', () => {
    const further = after(start, [done])
    const events = further.events.map(event => ({ ...event, zone: 'Asia/Tokyo' }))
    const { commitment } = combineVersions(start, { ...further, dueZone: 'Asia/Tokyo', events })
    expect([commitment.dueZone, ...commitment.events.map(({ zone }) => zone)]).toEqual([
      ZONE,
      ZONE,
      ZONE,
      'Asia/Tokyo',
    ])
  })

  test('does not ask again about a day whose morning has come here, but not where the file is from', () => {
    const day = aCommitment({ dueAt: '2027-01-08T09:00Z', dueDay: '2027-01-08' })
    const theirs = inPhoneZone(after(day, [rename]), NOW, 'America/New_York')
    const { commitment } = combineVersions(after(day, [48]), theirs)
    expect(commitment).toMatchObject({ title: 'Renamed', state: 'needs_checkin', dueAt: day.dueAt })
  })

  test('is unchanged by a file from a phone on which its day with no time has travelled', () => {
    const ours = aCommitment({ dueAt: '2027-01-08T09:00Z', dueDay: '2027-01-08' })
    const morning = '2027-01-08T14:00:00.000Z'
    const theirs = { ...ours, dueAt: morning, nextCheckinAt: morning, dueZone: 'America/New_York' }
    expect(combineVersions(ours, theirs)).toEqual({ commitment: ours, isConflict: false })
  })
})

describe('a daily repeat of three rounds', () => {
  const start = aCommitment({ repeat: { unit: 'day', every: 1, count: 3 } })
  const statusesOf = one =>
    ['07', '08', '09'].map(day => roundOf(one, `2027-01-${day}`, ZONE).status).join(' ')

  test.each([
    ['both let rounds pass', [25], [49], 'open open open', 'needs_checkin'],
    ['they answered different rounds', [25, done], [49, skip], 'done skipped open', 'active'],
    ['the file answered an earlier round', [49, done], [25, done], 'done done open', 'active'],
    ['the file answered the last round', [25, done], [73, skip], 'done noAnswer skipped', 'done'],
    ['we answered the last round', [73, skip], [25, done], 'done noAnswer skipped', 'done'],
    ['the file stopped it later', [25, done], [49, cancel], 'done stopped noAnswer', 'done'],
    ['the file renamed it in a later round', [25, done], [49, rename], 'done open open', 'needs_checkin'],
  ])('is no conflict where %s', (_, here, inFile, statuses, state) => {
    const { commitment, isConflict } = combineVersions(after(start, here), after(start, inFile))
    expect([isConflict, statusesOf(commitment), commitment.state]).toEqual([false, statuses, state])
  })

  test.each([
    [false, 'done done open'],
    [true, 'skipped done open'],
  ])(
    'with two answers to one round is a conflict that still joins the others (file’s: %s)',
    (prefersTheirs, statuses) => {
      const result = combineVersions(after(start, [25, done]), after(start, [25, skip, 24, done]), {
        prefersTheirs,
      })
      expect([result.isConflict, statusesOf(result.commitment)]).toEqual([true, statuses])
    },
  )

  test('that was stopped here stays stopped, although the file went on', () => {
    const { commitment, isConflict } = combineVersions(after(start, [25, cancel]), after(start, [49, done]))
    expect([isConflict, commitment.state]).toEqual([true, 'cancelled'])
  })

  test('that was stopped and reopened in the file is open', () => {
    const stopped = after(start, [cancel])
    expect(combineVersions(stopped, after(stopped, [1, reopen])).commitment.state).toBe('active')
  })
})

test('no event is there twice where a clock set back had one check-in logged again', () => {
  const start = aCommitment()
  const ours = after(start, [48])
  const [ourCheckin] = checkinsOf(ours)
  const answered = after(ours, [49, done])
  const theirs = { ...answered, events: [...answered.events, { ...ourCheckin, id: 'again' }] }
  expect(idsOf(combineVersions(ours, theirs).commitment.events)).toEqual(idsOf(theirs.events))
})

test('a new lead in the file leaves the check-in of an overdue round where it was', () => {
  const ours = after(aCommitment({ repeat: { unit: 'day', every: 7 } }), [9 * 24])
  const theirs = after(ours, [
    9 * 24 + 1,
    (one, context) => advance(one, { ...one, type: 'edit', leadMin: 1440 }, context),
  ])
  expect([theirs.state, theirs.leadMin]).toEqual(['needs_checkin', 1440])
  expect(combineVersions(ours, theirs).commitment).toEqual(theirs)
})

import * as fc from 'fast-check'
import { create } from '../../domain/commitment/editing'
import { isCheckin } from '../../domain/commitment/events'
import { advance } from '../../domain/commitment/lifecycle'
import { addNote, annotate } from '../../domain/commitment/notes'
import { roundIdBefore } from '../../domain/commitment/patterns'
import { isOpen } from '../../domain/commitment/state'
import { isDecision, originOf } from '../../domain/importing/combineVersions'
import { DAY, HOUR, MINUTE, toIso } from '../../domain/time'
import { catchUpWithClock } from '../../redux/catchUpWithClock'
import { commitmentDeleted, commitmentRestored, selectAllCommitments } from '../../redux/CommitmentsSlice'
import { importCommitments } from '../../redux/importThunks'
import { createStore, rootReducer } from '../../redux/store'
import { newId, NOW } from '../../testing/builders'
import { withoutOwner } from '../formats/commitment'
import { exportText } from './exportFile'
import { parseExport } from './importFile'

const REPEATS = [
  null,
  null,
  { unit: 'day', every: 1 },
  { unit: 'day', every: 1, count: 3 },
  { unit: 'day', every: 2 },
]
const ZONES = ['Europe/London', 'America/Los_Angeles', 'Australia/Sydney']

const dueIn = (ms, { isDay }, { now }) => ({
  dueAt: toIso(now + ms),
  dueDay: isDay ? toIso(now + ms).slice(0, 10) : null,
})

// Every note is a mark such as <id-12>, which can be found again inside a text that joins two notes.
const newMark = () => `<${newId()}>`
const marksIn = text => text?.match(/<[^>]+>/g) ?? []
const marksOf = commitment => commitment?.events.flatMap(({ note }) => marksIn(note)) ?? []

const answer = (type, fieldsFor) => (one, step, context) =>
  advance(
    one,
    { type, round: one.round, note: step.isYes ? newMark() : null, ...fieldsFor?.(one, step, context) },
    context,
  )

const CHANGES = {
  done: answer('done'),
  skip: answer('skip'),
  pause: answer('skip', (one, step, { now }) => ({ until: toIso(now + 4 * DAY).slice(0, 10) })),
  correct: answer('done', one => ({ round: one.round && roundIdBefore(one, one.round), isCorrection: true })),
  notYet: answer('not_yet'),
  reschedule: answer('reschedule', (one, step, context) => dueIn(5 * HOUR, step, context)),
  cancel: answer('cancel'),
  reopen: answer('reopen'),
  reopenRound: answer('reopen_round', () => ({ round: undefined })),
  rename: answer('edit', one => ({ ...one, title: `Title ${newId()}` })),
  editRepeat: answer('edit', (one, step, context) => ({
    ...one,
    ...dueIn(2 * DAY, step, context),
    repeat: step.repeat,
  })),
  addNote: (one, step, context) => addNote(one, newMark(), context),
  rewriteNote(one, { which, isYes }, context, world) {
    const event = one.events[which % one.events.length]
    const next = annotate(one, event.id, isYes ? newMark() : '', context)
    if (next !== one) marksIn(event.note).forEach(mark => world.erasedMarks.add(mark))
    return next
  },
}

function createPhone(world) {
  const phone = { timezone: ZONES[0], deletedIds: new Set() }
  const clock = { now: () => world.now, preferences: () => ({ timezone: phone.timezone, uses24h: true }) }
  const { dispatch, getState } = createStore(rootReducer, { clock, newId, userId: 'user-1' })
  return Object.assign(phone, {
    dispatch,
    all: () => selectAllCommitments(getState()),
    put: commitment => commitment && dispatch(commitmentRestored({ commitment })),
    context: () => ({ now: world.now, newId, settings: getState().settings }),
    exportFile: () => exportText({ commitments: getState().commitments, damaged: [] }, world.now),
  })
}

const idsOf = events => events.map(({ id }) => id)

function checkOne({ theirs, ours, outcome }, result, isChosen, phone, world) {
  if (!ours && phone.deletedIds.has(theirs.id) && !isChosen) return expect(result).toBeUndefined()
  const marks = marksOf(result)
  const wanted = [...marksOf(ours), ...marksOf(theirs)].filter(mark => !world.erasedMarks.has(mark))
  expect(marks).toEqual(expect.arrayContaining(wanted))
  expect(new Set(marks).size).toBe(marks.length)
  if (!ours) return
  expect(idsOf(result.events)).toEqual(expect.arrayContaining(idsOf(ours.events.filter(isCheckin))))
  const decisionIds = idsOf(result.events.filter(isDecision))
  const kept = outcome !== 'conflict' ? [ours, theirs] : [isChosen ? theirs : ours]
  expect(decisionIds).toEqual(
    expect.arrayContaining(idsOf(kept.flatMap(one => one.events.filter(isDecision)))),
  )
  if (!isOpen(ours) && isOpen(result) && !(isChosen && outcome === 'conflict'))
    expect(outcome).toBe('reopened')
}

function importAndCheck(phone, text, isChosen, world) {
  const { commitments, skippedCount } = parseExport(text)
  expect(skippedCount).toBe(0)
  const chosenIds = new Set(isChosen ? idsOf(commitments) : [])
  const { plan } = phone.dispatch(importCommitments(commitments, chosenIds))
  const all = phone.all()
  expect(new Set(all.map(originOf)).size).toBe(all.length)
  for (const item of plan) {
    checkOne(
      item,
      all.find(({ id }) => id === item.theirs.id),
      isChosen,
      phone,
      world,
    )
    world.outcomes.add(item.outcome)
  }
  expect(phone.dispatch(importCommitments(commitments)).stored).toEqual([])
  expect(parseExport(phone.exportFile()).commitments).toEqual(all.map(withoutOwner))
}

function play(step, phones, world) {
  const { name, which, isYes } = step
  const phone = phones[step.phone]
  world.now += name === 'wait' ? (which + 1) * 5 * HOUR : MINUTE
  if (name === 'travel') phone.timezone = ZONES[which % ZONES.length]
  phone.dispatch(catchUpWithClock())
  const context = phone.context()
  const one = phone.all()[which % phone.all().length]
  if (name === 'add') {
    const fields = {
      userId: 'user-1',
      rawText: 'Water the plants',
      source: 'manual',
      leadMin: 0,
      repeat: step.repeat,
    }
    phone.put(create({ ...fields, ...dueIn(DAY, step, context) }, context))
  } else if (name === 'export') world.files.push(phone.exportFile())
  else if (name === 'importFresh') importAndCheck(phone, phones[1 - step.phone].exportFile(), isYes, world)
  else if (name === 'importOld') importAndCheck(phone, world.files[which % world.files.length], isYes, world)
  else if (name === 'delete' && one) {
    phone.dispatch(commitmentDeleted(one.id))
    phone.deletedIds.add(one.id)
  } else if (CHANGES[name] && one) phone.put(CHANGES[name](one, step, context, world))
}

const OTHER_STEPS = 'add delete travel wait wait wait wait export export importOld importOld'.split(' ')

const stepNamed = (...names) =>
  fc.record({
    name: fc.constantFrom(...names),
    phone: fc.nat(1),
    which: fc.nat(9),
    isYes: fc.boolean(),
    isDay: fc.boolean(),
    repeat: fc.constantFrom(...REPEATS),
  })

test('whatever two phones change, delete, export and import, nothing is doubled, lost or brought back unasked', () => {
  const outcomes = new Set()
  const anyStep = stepNamed(
    ...Object.keys(CHANGES),
    'done',
    'done',
    ...OTHER_STEPS,
    ...Array(4).fill('importFresh'),
  )
  const steps = fc.array(anyStep, { minLength: 15, maxLength: 40, size: 'max' })
  const property = fc.property(stepNamed('add'), steps, (first, later) => {
    const world = { now: NOW, files: [], erasedMarks: new Set(), outcomes }
    const phones = [createPhone(world), createPhone(world)]
    const sharing = [
      first,
      { ...first, name: 'export' },
      { ...first, name: 'importOld', phone: 1 - first.phone },
    ]
    for (const step of [...sharing, ...later]) play(step, phones, world)
  })
  fc.assert(property, { seed: 1, numRuns: 150, includeErrorInReport: true })
  expect([...outcomes].sort()).toEqual(['conflict', 'deleted', 'new', 'reopened', 'same', 'updated'])
})

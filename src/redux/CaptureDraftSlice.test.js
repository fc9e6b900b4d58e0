import reducer, {
  captureClosed,
  captureDrafted,
  confirmationAsked,
  fieldsDifferingFrom,
  fieldsToSave,
  selectToConfirm,
  wordsChosen,
  wordsInterpreted,
  wordsTyped,
} from './CaptureDraftSlice'

const SETTINGS = { defaultLeadMin: 1440 }
const FRIDAY = { dueAt: '2027-01-08T16:00:00.000Z', dueDay: null }
const MONDAY = { dueAt: '2027-01-11T09:00:00.000Z', dueDay: '2027-01-11' }
const WEEKLY = { unit: 'week', every: 1, weekdays: [5] }
const DAILY = { unit: 'day', every: 1 }
const READING = { title: 'Send the report', forWhom: 'Priya', ...FRIDAY, repeat: WEEKLY, leadMin: 120 }
const FROM_WORDS = { title: 'Send the report', forWhom: 'Priya', due: FRIDAY, repeat: WEEKLY, leadMin: 120 }
const BY_HAND = { title: 'Send the figures', forWhom: 'Tom', due: MONDAY, repeat: DAILY, leadMin: 0 }

const typed = text => wordsTyped({ text, now: 1000 })
const draftAfter = (...actions) => [typed('some words'), ...actions].reduce(reducer, undefined)
const fieldsOf = (draft, reading = READING) => fieldsToSave(draft, reading, SETTINGS)

test('with no reading, the words are the title and the lead is the default', () => {
  expect(fieldsOf(draftAfter(), null)).toEqual({
    title: null,
    forWhom: '',
    due: null,
    repeat: null,
    leadMin: 1440,
  })
})

test.each(Object.entries(BY_HAND))('a %s set by hand outlasts new words and Interpret', (name, value) => {
  const draft = draftAfter(captureDrafted({ [name]: value }), typed('other words'), wordsInterpreted(READING))
  expect(fieldsOf(draft)).toEqual({ ...FROM_WORDS, [name]: value })
  expect(fieldsOf(draft, null)[name]).toEqual(value)
  expect(fieldsDifferingFrom(READING, fieldsOf(draft))).toEqual([name])
})

test('a name that was erased, and a repeat that was set to once, stay so whatever the words say', () => {
  const fields = fieldsOf(draftAfter(captureDrafted({ forWhom: '', repeat: null })))
  expect(fields).toMatchObject({ forWhom: '', repeat: null })
  expect(fieldsDifferingFrom(READING, fields)).toEqual(['forWhom', 'repeat'])
})

test('choosing the option takes all that it shows, and leaves the rest as it was set', () => {
  const undecided = { ...READING, forWhom: null, leadMin: null }
  const draft = draftAfter(captureDrafted(BY_HAND), wordsChosen(undecided))
  expect(fieldsOf(draft, undecided)).toEqual({ ...FROM_WORDS, forWhom: 'Tom', leadMin: 0 })
})

test('a chosen option follows the words, until they are erased', () => {
  const draft = draftAfter(wordsChosen(READING), typed('corrected words'))
  expect(draft.usesWords).toBe(true)
  expect(fieldsOf(draft, { ...READING, ...MONDAY }).due).toEqual(MONDAY)
  expect(reducer(draft, typed('')).usesWords).toBe(false)
})

test('a default lead as long as the gap becomes 0, but one set by hand is kept for the form to refuse', () => {
  const daily = draftAfter(captureDrafted({ repeat: DAILY }))
  expect(fieldsOf(daily, null).leadMin).toBe(0)
  expect(fieldsOf(reducer(daily, captureDrafted({ repeat: WEEKLY })), null).leadMin).toBe(1440)
  expect(fieldsOf(reducer(daily, captureDrafted({ leadMin: 1440 })), null).leadMin).toBe(1440)
})

test('erasing the words and closing gives up what was set by hand, and neither does so alone', () => {
  const dueAfter = (...actions) => draftAfter(captureDrafted(BY_HAND), ...actions).due
  expect(dueAfter(typed(''), captureClosed())).toBeNull()
  expect(dueAfter(captureClosed())).toEqual(MONDAY)
  expect(dueAfter(typed(''), typed('new words'), captureClosed())).toEqual(MONDAY)
})

test("Promise again is confirmed without what was set in Capture's draft", () => {
  const { draft, reading } = selectToConfirm({
    captureDraft: draftAfter(captureDrafted(BY_HAND), confirmationAsked(READING)),
  })
  expect(fieldsOf(draft, reading)).toEqual(FROM_WORDS)
})

test('a draft that version 1.1.0 stored gives all its fields', () => {
  const reading = {
    rawText: 'Call mum Monday',
    source: 'ai',
    title: 'Call mum',
    forWhom: 'mum',
    ...MONDAY,
    repeats: false,
  }
  const stored = {
    text: reading.rawText,
    typedAt: 1,
    title: null,
    forWhom: null,
    due: FRIDAY,
    leadMin: 30,
    reading,
    isDueCorrected: true,
    again: null,
  }
  expect(fieldsOf(stored, reading)).toEqual({
    title: 'Call mum',
    forWhom: 'mum',
    due: FRIDAY,
    leadMin: 30,
    repeat: null,
  })
})

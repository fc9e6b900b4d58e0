import { createSlice } from '@reduxjs/toolkit'
import { dueOf, isSameDue } from '../domain/commitment/due'
import { defaultLeadFor, isSameRepeat } from '../domain/commitment/repeat'
import { isBlank } from '../domain/commitment/text'
import { commitmentDeleted } from './CommitmentsSlice'
import { typedAtAfterEdit } from './typedAt'

/*
{
  text: the words in Capture,
  typedAt: the instant (ms) from which "tomorrow" in those words counts,
  title, forWhom, due, leadMin, repeat: what the user set by hand, in Capture or on Confirm; null where they set
    nothing. `repeat` is 'once' where they chose not to repeat,
  usesWords: whether they chose the option that Capture found in the words,
  reading: what Interpret made of the words, with its `rawText` and `source`, or null,
  again: the same for Promise again while that is open, or null
}
A reading is { title, forWhom, dueAt, dueDay, repeats, repeat, leadMin }.
A draft that version 1.1.0 stored has no `usesWords`, and no `repeat` at any level.
These pass between screens here and not as route parameters, which end up in addresses.
*/

const ONCE = 'once'

// What only makes sense beside the words that it came from.
const WITHOUT_WORDS = { title: null, usesWords: false, reading: null }

const initialState = {
  text: '',
  typedAt: null,
  forWhom: null,
  due: null,
  leadMin: null,
  repeat: null,
  ...WITHOUT_WORDS,
  again: null,
}

/** The form's fields that a reading has a value for. */
function fieldsFoundIn(reading) {
  const { title, forWhom, dueAt, leadMin, repeat } = reading ?? {}
  const fields = { title, forWhom, due: dueAt && dueOf(reading), leadMin, repeat }
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value != null))
}

const forgetAgain = state => ({ ...state, again: null })

const slice = createSlice({
  name: 'captureDraft',
  initialState,
  reducers: {
    captureDrafted: (state, { payload: changes }) => ({
      ...state,
      ...changes,
      ...(changes.repeat === null && { repeat: ONCE }),
    }),
    wordsTyped: (state, { payload: { text, now } }) => ({
      ...state,
      text,
      typedAt: typedAtAfterEdit(state, text, now),
      ...(text === '' && WITHOUT_WORDS),
    }),
    // The reading's values are not copied, so the fields follow the words as those are corrected.
    wordsChosen: (state, { payload: reading }) => {
      for (const field of Object.keys(fieldsFoundIn(reading))) state[field] = null
      state.usesWords = true
    },
    wordsInterpreted: (state, { payload: reading }) => ({ ...state, reading, again: null }),
    // Erasing the words and closing gives the promise up, so the next one starts without its time or person.
    captureClosed: state => (state.typedAt !== null && isBlank(state.text) ? initialState : state),
    captureDraftSaved: () => initialState,
    confirmationAsked: (state, { payload }) => ({ ...state, again: payload }),
    confirmationLeft: forgetAgain,
  },
  // The app can be ended on Confirm, and the words left here may be those of the commitment that is deleted.
  extraReducers: builder => builder.addCase(commitmentDeleted, forgetAgain),
})

export const {
  captureDrafted,
  wordsTyped,
  wordsChosen,
  wordsInterpreted,
  captureClosed,
  captureDraftSaved,
  confirmationAsked,
  confirmationLeft,
} = slice.actions
export default slice.reducer

export const selectCaptureDraft = state => state.captureDraft

/** What Confirm opens with, `{ reading, draft, isDraft }`, or null. Promise again leaves Capture's draft alone. */
export function selectToConfirm({ captureDraft: draft }) {
  if (draft.again) return { reading: draft.again, draft: initialState, isDraft: false }
  return draft.reading ? { reading: draft.reading, draft, isDraft: true } : null
}

/**
 * The fields that saving would use. Each is what the user set by hand, or else what the reading says, or else its
 * default. `title` is null where the words themselves are the title.
 */
export function fieldsToSave(draft, reading, settings) {
  const found = fieldsFoundIn(reading)
  const valueOf = field => draft[field] ?? found[field] ?? null
  const repeat = draft.repeat === ONCE ? null : valueOf('repeat')
  return {
    title: valueOf('title'),
    forWhom: valueOf('forWhom') ?? '',
    due: valueOf('due'),
    leadMin: valueOf('leadMin') ?? defaultLeadFor(repeat, settings),
    repeat,
  }
}

const COMPARISONS = { due: isSameDue, repeat: isSameRepeat }

/** The names of the fields in which the form differs from what the reading says. */
export const fieldsDifferingFrom = (reading, fields) =>
  Object.entries(fieldsFoundIn(reading))
    .filter(
      ([name, found]) => fields[name] === null || !(COMPARISONS[name] ?? Object.is)(found, fields[name]),
    )
    .map(([name]) => name)

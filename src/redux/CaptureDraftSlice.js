import { createSlice } from '@reduxjs/toolkit'
import { dueOf } from '../domain/commitment/due'
import { isBlank } from '../domain/commitment/text'
import { commitmentDeleted } from './CommitmentsSlice'

/*
{
  text, typedAt: the words in Capture, and when (ms) they were last changed,
  title, forWhom, due, leadMin: what the user set by hand, in Capture or on Confirm; null where they set nothing,
  reading: { rawText, source, title, forWhom, dueAt, dueDay, repeats }, what Interpret made of the words, or null,
  isDueCorrected: whether `due` was picked on Confirm, in place of the reading's,
  again: { rawText, source, title, forWhom, dueAt, dueDay, leadMin } while Promise again is open, or null
}
These pass between screens here and not as route parameters, which end up in addresses.
*/

const UNREAD = { title: null, reading: null, isDueCorrected: false }
const initialState = {
  text: '',
  typedAt: null,
  forWhom: null,
  due: null,
  leadMin: null,
  ...UNREAD,
  again: null,
}

const forgetAgain = state => ({ ...state, again: null })

const slice = createSlice({
  name: 'captureDraft',
  initialState,
  reducers: {
    captureDrafted: (state, { payload }) => ({ ...state, ...payload, ...(payload.text === '' && UNREAD) }),
    // A correction holds until the words say something new about that field.
    wordsInterpreted: (state, { payload: reading }) => {
      const isNew = field => reading[field] !== state.reading?.[field]
      if (isNew('title')) state.title = null
      if (isNew('dueAt') || isNew('dueDay')) state.isDueCorrected = false
      if (isNew('forWhom') && reading.forWhom && (state.reading || !state.forWhom)) state.forWhom = null
      Object.assign(state, { reading, again: null })
    },
    readingCorrected: (state, { payload }) => ({
      ...state,
      ...payload,
      isDueCorrected: state.isDueCorrected || 'due' in payload,
    }),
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
  wordsInterpreted,
  readingCorrected,
  captureClosed,
  captureDraftSaved,
  confirmationAsked,
  confirmationLeft,
} = slice.actions
export default slice.reducer

export const selectCaptureDraft = state => state.captureDraft

/** What Confirm opens with, `{ rawText, source, repeats, isDraft, fields }`, or null. Promise again is no draft. */
export function selectToConfirm({ captureDraft: draft, settings }) {
  const offered = draft.again ?? draft.reading
  if (!offered) return null
  const { rawText, source, repeats } = offered
  const own = draft.again ? {} : draft
  const fields = {
    title: own.title ?? offered.title,
    forWhom: own.forWhom ?? offered.forWhom ?? '',
    due: offered.dueAt && !own.isDueCorrected ? dueOf(offered) : (own.due ?? null),
    leadMin: own.leadMin ?? offered.leadMin ?? settings.defaultLeadMin,
  }
  return { rawText, source, repeats, isDraft: !draft.again, fields }
}

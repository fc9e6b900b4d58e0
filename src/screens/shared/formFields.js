import { isTooLong } from '../../components/Field'
import { isSameDue } from '../../domain/commitment/due'
import { leadFor } from '../../domain/commitment/lead'
import { isSameRepeat } from '../../domain/commitment/repeat'
import { isBlank, MAX_LENGTH } from '../../domain/commitment/text'

// The fields of Capture, Confirm and Edit are { title, forWhom, due, leadMin, repeat }.

/** Whether the title and the name can be saved. Their inputs show why not. A null title means the words themselves. */
export const canSaveWords = ({ title, forWhom }) =>
  (title === null || (!isBlank(title) && !isTooLong(title, MAX_LENGTH.title))) &&
  !isTooLong(forWhom, MAX_LENGTH.forWhom)

const COMPARISONS = {
  title: (a, b) => a.title.trim() === b.title.trim(),
  forWhom: (a, b) => a.forWhom.trim() === b.forWhom.trim(),
  due: (a, b) => (a.due && b.due ? isSameDue(a.due, b.due) : a.due === b.due),
  leadMin: (a, b) => leadFor(a.due, a.leadMin) === leadFor(b.due, b.leadMin),
  repeat: (a, b) => isSameRepeat(a.repeat, b.repeat),
}

/** Whether two sets of fields differ in anything that the user can see. */
export const haveChanged = (fields, original) =>
  Object.values(COMPARISONS).some(isSame => !isSame(fields, original))

import { MAX_TITLE_LENGTH } from 'commitment-reader/wording'

export const MAX_LENGTH = { words: 500, title: MAX_TITLE_LENGTH, forWhom: 80, note: 500 }

/** Also true of text made only of spaces and invisible marks. */
export const isBlank = text => !/[^\s\u200b-\u200f\u2060\ufeff]/.test(text)

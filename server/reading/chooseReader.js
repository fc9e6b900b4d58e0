import { rulesReader } from 'commitment-reader'
import { createModelReader } from './model/index.js'

/* A reader is { name, parse, reply, warmUp? }. Its functions may be async:

  parse({ text, now, timezone, locale })
    -> { title, forWhom, dueAt, dueDay, repeats, repeat, leadMin, confidence }
  reply({ text, commitment: { title, dueAt, dueDay }, now, timezone, locale })
    -> { action, dueAt, dueDay, askAt, doneAt }

`now` is a Date and `timezone` a name that Luxon accepts. The locale may be missing, and so may a reply's
zone. docs/api.md describes the answers.

Where a model was asked, the answer also has `modelCall: { failure }`, which is not sent to the app. The
failure is null, or the ModelFailure because of which the built-in reader answered instead.
*/

export const chooseReader = settings => (settings.model ? createModelReader(settings.model) : rulesReader)

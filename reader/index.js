import { readCommitment } from './readCommitment.js'
import { readReply } from './readReply.js'

/** The built-in reader: rule-based and English only. `docs/reader.md` lists what it reads. */
export const rulesReader = { name: 'built-in rules', parse: readCommitment, reply: readReply }

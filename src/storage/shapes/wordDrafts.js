import { isText, recordOf, shape } from './checks'

export const isWordDrafts = shape({ replies: recordOf(isText), notes: recordOf(recordOf(isText)) })

import { find } from 'linkifyjs'

// Without a scheme, "notes.md" and "done.it was late" are domains too, so an address has to look like one.
const PLAIN_SITE = /^www\.|\/|\.(com|org|net|edu|gov|io|uk)$/i
const PLAIN_MAILTO = /^mailto:[^?&\s]+$/i

const PHONE_FORMS = [
  /\+[1-9](?:[ .-]?\(?\d\)?){7,14}/,
  /\(?0\d(?:\)?[ .-]?\d){8,9}/,
  /(?:1[ .-])?(?:\(\d{3}\) ?|\d{3}[.-])\d{3}[.-]\d{4}/,
]
const PHONE = new RegExp(
  `(?<![\\w+#/£$€@=.-]|\\d )(?:${PHONE_FORMS.map(form => form.source).join('|')})(?![\\w/@]|[.,:-]\\d| \\d{3})`,
  'g',
)
const DATE = /^\d\d?[ .-]\d\d?[ .-](?:19|20)\d\d(?!\d)/
const NAMES_ANOTHER_NUMBER =
  /\b(?:invoice|inv|order|po|ref|reference|account|acct|policy|ticket|case|booking|tracking|id)\b(?:[\s.:#]|no\b|number|is\b)*$/i

// Curly quotes, dashes, East Asian stops and emoji belong to the sentence, but the library takes them into a path.
// An apostrophe inside a word stays, or o’neill@example.com would write to somebody else.
const AROUND_AN_ADDRESS =
  /[«»‘‚-‟‹›—…\u2066-\u2069\u2190-\u2bff\u3000-\u3002\u3008-\u3011！（），：；？]|’(?![a-z])|[\ud83c-\ud83e][\udc00-\udfff]/gi

function addressesIn(text) {
  // The library builds its tables at the first call, which most texts never need.
  if (!/\w\.\w|:\/\//.test(text)) return []
  const bare = text.replace(AROUND_AN_ADDRESS, mark => ' '.repeat(mark.length))
  return find(bare, { defaultProtocol: 'https' }).map(({ start, end, value, href }) => {
    const isSite = /^https?:\/\//i.test(href) && PLAIN_SITE.test(value) && text[start - 1] !== '/'
    return { start, end, url: isSite || PLAIN_MAILTO.test(href) ? href : null }
  })
}

const phoneNumbersIn = text =>
  [...text.matchAll(PHONE)]
    .filter(({ 0: number, index }) => !DATE.test(number) && !NAMES_ANOTHER_NUMBER.test(text.slice(0, index)))
    .map(({ 0: found, index }) => {
      // A bracket that has no partner belongs to the sentence.
      const number = /\(.*\)/.test(found) ? found : found.replace(/[()]/g, '')
      const start = index + Math.max(0, found.indexOf(number))
      const dialled = number.replace('(0)', '').replace(/[^+\d]/g, '')
      return { start, end: start + number.length, url: `tel:${dialled}` }
    })

/**
 * A user's text in parts, `{ text, url }`, that join up to it again. Web addresses, e-mail addresses and phone
 * numbers have a `url`; no other scheme does, and nothing that "…" has cut short.
 */
export function splitAtLinks(text) {
  const parts = []
  let done = 0
  const found = [...addressesIn(text), ...phoneNumbersIn(text)].sort((a, b) => a.start - b.start)
  for (const [index, { start, end, url }] of found.entries()) {
    const isInsideAnother = found.slice(0, index).some(other => other.end > start)
    if (!url || isInsideAnother || text.slice(start, end + 1).includes('…')) continue
    parts.push({ text: text.slice(done, start), url: null }, { text: text.slice(start, end), url })
    done = end
  }
  return [...parts, { text: text.slice(done), url: null }].filter(part => part.text !== '')
}

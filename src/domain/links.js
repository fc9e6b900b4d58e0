import { find } from 'linkifyjs'

// Without a scheme, "notes.md" and "done.it was late" are domains too, so an address has to look like one.
const PLAIN_SITE = /^www\.|\/|\.(com|org|net|edu|gov|io|uk)$/i
const PLAIN_MAILTO = /^mailto:[^?&\s]+$/i

// International, national with a leading 0, and North American. No national number begins with 00.
const PHONE_FORMS = [
  /\+[1-9](?:[ .-]?\(?\d\)?){7,14}/,
  /\(?0[1-9](?:\)?[ .-]?\d){8,9}/,
  /(?:1[ .-])?(?:\(\d{3}\) ?|\d{3}[.-])\d{3}[.-]\d{4}/,
]
// The text on either side must not continue the number, as it does in a price, a code or a card number.
const PHONE = new RegExp(
  `(?<![\\w+#/£$€@=.-]|\\d )(?:${PHONE_FORMS.map(form => form.source).join('|')})(?![\\w/@]|[.,:-]\\d| \\d{3})`,
  'g',
)
const DATE = /^\d\d?[ .-]\d\d?[ .-](?:19|20)\d\d(?!\d)/
const ENDS_WITH_OTHER_LABEL =
  /\b(?:invoice|inv|order|po|ref|reference|account|acct|policy|ticket|case|booking|tracking|id|meter|reading|serial|code|pin|parcel|member|membership|customer)\b(?:[\s.:#]|no\b|number|is\b|was\b)*$/i
const ONLY_DIGITS = /^\(?\d+\)?$/
const MOBILE_NUMBER = /^\(?0[67]/
const MENTIONS_PHONING =
  /\b(?:call(?:ed|ing)?|r[iau]ng|(?:tele)?phone[ds]?|tel|mob|mobile|cell|landline|dial|text|sms|whatsapp)\b/i

// Curly quotes, dashes, East Asian stops and emoji belong to the sentence, but linkifyjs takes them into a path.
// An apostrophe inside a word stays, or o’neill@example.com would write to somebody else.
const AROUND_AN_ADDRESS =
  /[«»‘‚-‟‹›—…\u2066-\u2069\u2190-\u2bff\u3000-\u3002\u3008-\u3011！（），：；？]|’(?![a-z])|[\ud83c-\ud83e][\udc00-\udfff]/gi

function addressesIn(text) {
  // linkifyjs is slow on its first call, so it is not called for a text that can hold no address.
  if (!/\w\.\w|:\/\//.test(text)) return []
  const bare = text.replace(AROUND_AN_ADDRESS, mark => ' '.repeat(mark.length))
  return find(bare, { defaultProtocol: 'https' }).map(({ start, end, value, href }) => {
    const isSite = /^https?:\/\//i.test(href) && PLAIN_SITE.test(value) && text[start - 1] !== '/'
    return { start, end, url: isSite || PLAIN_MAILTO.test(href) ? href : null }
  })
}

// Meter readings and references are written as plain digits too, so those need a further sign of being a phone number.
function isPhoneNumber(number, textBefore) {
  if (DATE.test(number) || ENDS_WITH_OTHER_LABEL.test(textBefore)) return false
  return !ONLY_DIGITS.test(number) || MOBILE_NUMBER.test(number) || MENTIONS_PHONING.test(textBefore)
}

const phoneNumbersIn = text =>
  [...text.matchAll(PHONE)]
    .filter(({ 0: number, index }) => isPhoneNumber(number, text.slice(0, index)))
    .map(({ 0: found, index }) => {
      // A bracket that has no partner belongs to the sentence.
      const number = /\(.*\)/.test(found) ? found : found.replace(/[()]/g, '')
      const start = index + Math.max(0, found.indexOf(number))
      const dialled = number.replace('(0)', '').replace(/[^+\d]/g, '')
      return { start, end: start + number.length, url: `tel:${dialled}` }
    })

/**
 * Splits a user's text into parts, `{ text, url }`. Web addresses, e-mail addresses and phone numbers have a `url`.
 * Other schemes have none, and neither has an address that was cut short with "…".
 */
export function splitAtLinks(text) {
  const parts = []
  let position = 0
  const found = [...addressesIn(text), ...phoneNumbersIn(text)].sort((a, b) => a.start - b.start)
  for (const [index, { start, end, url }] of found.entries()) {
    const isInsideAnother = found.slice(0, index).some(other => other.end > start)
    if (!url || isInsideAnother || text.slice(start, end + 1).includes('…')) continue
    parts.push({ text: text.slice(position, start), url: null }, { text: text.slice(start, end), url })
    position = end
  }
  return [...parts, { text: text.slice(position), url: null }].filter(part => part.text !== '')
}

import { anyOf, caseless } from '../text/patterns.js'

const FORM_LABEL = anyOf(
  '(?:start |due )?(?:date|time|day)(?: ?(?:and|&|/) ?time)?, when, what, subject, time ?zone',
)

const ENVELOPE = [
  // A chat's stamp: "[14/09, 11:12] Me:", "14/09/27, 11:12 - Me:", "Noor [11:12 AM]".
  /^ ?(?:\[[^\]\n]*\d:\d\d[^\]\n]*\]|[\d/.]{6,10}, \d\d?:\d\d[^\n-]{0,4}-) [^:\n]{1,30}: /gm,
  /^[^\n[]{1,30}\[[\d: APM]+\]:?/gm,
  // The "Date:" line is a mail's own only next to its other headers. Elsewhere it says when the task is.
  /(?<=^ ?From: .*\n(?: (?:To|Cc|Subject): .*\n)*) Date: .*\n(?! Time:)|^ ?Date: .*\n(?= (?:From|To|Subject): )/gm,
  // Mail headers and quoted lines.
  /^ ?(?:(?:From|To|Cc|Sent): |Subject: (?!.*\n (?:Date|Time|When):)|> ).*\n|\n >.*/gm,
  // The labels of a form or an invitation. What follows them stays.
  new RegExp(String.raw`(?<=^ ?|[.,;|] |\d )${FORM_LABEL}: ?`, 'gim'),
  // The signature, and the earlier mail under it.
  caseless`\n (?:(?:(?:best|kind|warm|many|thanks (?:&|and)) )?(?:regards|wishes|best|thanks|cheers
    |sincerely)[,!]?\n|on .{6,80} wrote:|--|sent from my |get outlook for )[^]*`,
  // Quotes around the whole.
  /^"(?=[^"]*"$)|(?<=^"[^"]*)"$/g,
]

/** Tidy text without what a chat or a mail puts around a message. */
export const withoutEnvelope = text =>
  ENVELOPE.reduce((body, part) => body.replace(part, ''), text).trim() || text

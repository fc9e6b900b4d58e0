import { caseless } from '../text/patterns.js'

const ENVELOPE = [
  // A chat's stamp: "[14/09, 11:12] Me:", "14/09/27, 11:12 - Me:", "Noor [11:12 AM]".
  /^ ?(?:\[[^\]\n]*\d:\d\d[^\]\n]*\]|[\d/.]{6,10}, \d\d?:\d\d[^\n-]{0,4}-) [^:\n]{1,30}: /gm,
  /^[^\n[]{1,30}\[[\d: APM]+\]:?/gm,
  // Mail headers and quoted lines.
  /^ ?(?:(?:From|To|Cc|Sent|Date|Subject): |> ).*\n|\n >.*/gm,
  // The signature, and the earlier mail under it.
  caseless`\n (?:(?:(?:best|kind|warm|many|thanks (?:&|and)) )?(?:regards|wishes|best|thanks|cheers
    |sincerely)[,!]?\n|on .{6,80} wrote:|--|sent from my |get outlook for )[^]*`,
  // Quotes around the whole.
  /^"(?=[^"]*"$)|(?<=^"[^"]*)"$/g,
]

/** Tidy text without what a chat or a mail puts around a message. */
export const withoutEnvelope = text =>
  ENVELOPE.reduce((body, part) => body.replace(part, ''), text).trim() || text

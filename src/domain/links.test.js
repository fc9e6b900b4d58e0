import * as fc from 'fast-check'
import { splitAtLinks } from './links'

const linksIn = text => splitAtLinks(text).flatMap(part => (part.url ? [[part.text, part.url]] : []))

test.each([
  ['see https://example.com/a?b=1.', 'https://example.com/a?b=1', 'https://example.com/a?b=1'],
  ['(HTTP://example.de)', 'HTTP://example.de', 'HTTP://example.de'],
  ['on www.example.de, page 2', 'www.example.de', 'https://www.example.de'],
  ['book at example.co.uk', 'example.co.uk', 'https://example.co.uk'],
  [
    'at https://example.com/02079460958',
    'https://example.com/02079460958',
    'https://example.com/02079460958',
  ],
  ['ask sam.lee@example.de.', 'sam.lee@example.de', 'mailto:sam.lee@example.de'],
  ['‘o’neill@example.com’', 'o’neill@example.com', 'mailto:o’neill@example.com'],
  ['rang +44 20 7946 0958, no answer', '+44 20 7946 0958', 'tel:+442079460958'],
  ['+44 (0)20 7946 0958', '+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['+1 (202) 555-0143 10am', '+1 (202) 555-0143', 'tel:+12025550143'],
  ['call 07700 900123 at 10', '07700 900123', 'tel:07700900123'],
  ['Sam (07700 900123)', '07700 900123', 'tel:07700900123'],
  ['(020) 7946 0958.', '(020) 7946 0958', 'tel:02079460958'],
  ['tel:06 39 98 12 34', '06 39 98 12 34', 'tel:0639981234'],
  ['Sam 07700900123', '07700900123', 'tel:07700900123'],
  ['rang the surgery on 02079460958', '02079460958', 'tel:02079460958'],
  ['try 202-555-0143', '202-555-0143', 'tel:2025550143'],
])('%s has one link', (text, shown, url) => expect(linksIn(text)).toEqual([[shown, url]]))

test.each([
  '“%”',
  '‘%’',
  '«%»',
  '„%“',
  '"%"',
  "'%'",
  '“see %.”',
  '%—then ring',
  '%👍',
  '%✅',
  '「%」',
  '%，好',
  '%。',
])('the marks in %s are no part of the link', frame => {
  for (const link of [
    'https://example.com/inv/1042',
    'www.example.de/ü?a=1',
    'sam@example.de',
    '07700 900123',
  ])
    expect(linksIn(frame.replace('%', link))).toEqual(linksIn(link))
})

test.each([
  'javascript:alert(1)',
  'file:///etc/hosts',
  'ftp://example.com/file',
  'commitments://commitment/1',
  'intent://example.com/#Intent;end',
  'data:text/html,hello',
  'mailto:sam@example.com?body=hello',
  'send notes.md and photos.zip',
  'done.it was late',
  'https://example.com/a-long-addr…',
  'by 2027-01-13 10:00',
  'on 06.01.2027 10 people',
  '06/01/2027 09:30',
  'invoice 1042',
  'invoice no. 0123456789',
  'order #0123456789',
  'ref: 202-555-0143',
  'Meter reading 0048213377',
  'Called about the meter, it shows 0048213377',
  'Gas 0148213377',
  'meter reading was 0748213377',
  'INV-0123456789',
  'card 0123 4567 8901 2345',
  'paid £1,250.00 or 1234567890',
])('%s has none', text => expect(linksIn(text)).toEqual([]))

test('whatever is typed stays whole, and opens nothing but the web, mail and the dialler', () => {
  const piece = fc.constantFrom(
    ...[
      'https://',
      'sms:',
      'file://',
      'mailto:',
      'a.com',
      '/',
      '@',
      '+44',
      '020 7946',
      ' 0958',
      '(',
      ')',
      ' ',
      '\n',
      '…',
      '🎉',
    ],
  )
  const property = fc.property(fc.array(fc.oneof(piece, piece, fc.string()), { maxLength: 12 }), pieces => {
    const parts = splitAtLinks(pieces.join(''))
    expect(parts.map(part => part.text).join('')).toBe(pieces.join(''))
    for (const { url } of parts) if (url) expect(url).toMatch(/^(https?:\/\/|mailto:|tel:\+?\d+$)/i)
  })
  fc.assert(property, { seed: 2027, numRuns: 2000 })
})

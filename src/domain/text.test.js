import { asTask, lengthOf, shorten } from './text'

test.each([
  ['Call mum', 'call mum'],
  ['QA the build', 'QA the build'],
  ['WhatsApp Sam', 'WhatsApp Sam'],
  ["I'll send the deck.", 'send the deck'],
  ['i’ll Send it!!', 'send it'],
  ['I need to e-mail Zoë?', 'e-mail Zoë'],
  ['E-mail Tom', 'e-mail Tom'],
  ['I’m gonna fix it', 'fix it'],
  ["I promised Sam I'd send the deck", 'send the deck'],
  ["John's present", "John's present"],
  ['Ask “why?”', 'ask “why”'],
  ['?', '?'],
])('"%s" completes the question as "%s"', (title, task) => expect(asTask(title)).toBe(task))

test('short text is only put on one line', () => {
  expect(shorten(' Call\n mum ', 120)).toBe('Call mum')
  expect(shorten('😀'.repeat(120), 120)).toBe('😀'.repeat(120))
})

test('long text is cut at a word', () =>
  expect(shorten('one two three, four five', 17)).toBe('one two three…'))

test.each(['😀', '👨‍👩‍👧‍👦', '🇬🇧', '👍🏽', '1️⃣', '日'])('a run of %s is never cut inside one', symbol => {
  const title = shorten(symbol.repeat(130), 120)
  expect(title.replaceAll(symbol, '')).toBe('…')
  expect(lengthOf(title)).toBeLessThanOrEqual(120)
  expect(lengthOf(title)).toBeGreaterThan(110)
})

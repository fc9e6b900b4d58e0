import assert from 'node:assert/strict'
import { assertAccessible, assertFits, doubleTextSize } from './support/checks.mjs'
import { signUpAndGoOffline } from './support/offline.mjs'
import { story } from './support/suite.mjs'

const WORDS = 'What did you promise?'
const PAST = 'Due date is in the past — use tomorrow 9:00?'
const LONG_TITLE =
  'Ring the dentist about the appointment for the children, and ask whether they can also see me'

/** Waits until the words are wholly on the screen, with no part clipped by what scrolls, on a page that is not too wide. */
async function inView(person, ...texts) {
  for (const words of texts) {
    await person.sees(words)
    const element = await person.page.getByText(words, { exact: true }).last().elementHandle()
    await person.page.waitForFunction(text => {
      const { left, width, top, bottom } = text.getBoundingClientRect()
      return [top + 1, bottom - 1].every(y => text.contains(document.elementFromPoint(left + width / 2, y)))
    }, element)
  }
  assert.equal(await person.page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth), 0)
}

const SMALL_PHONES = [
  { viewport: { width: 375, height: 667 }, colorScheme: 'light' },
  { viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
]

for (const phone of SMALL_PHONES) {
  const { width, height } = phone.viewport
  const onPhone = (name, live) =>
    story(
      `at ${width}x${height}, ${phone.colorScheme}: ${name}`,
      person =>
        live(person, async (...texts) => {
          await inView(person, ...texts)
          await assertFits(person)
          await assertAccessible(person)
        }),
      phone,
    )

  onPhone('each tap in Capture shows its result', async (person, shows) => {
    await person.signUp()
    await person.tap('Add')
    await person.openRow('Check in')
    await shows('At the due time', '1 day before')
    await person.tap('1 day before', 'radio')
    await person.tap('Save')
    await shows('Type what you promised')
    await person.type(WORDS, 'Bins every Friday')
    await shows('Every Friday, from 8 Jan')
    await person.tap('Who for')
    await person.type('Who for', 'x'.repeat(81))
    await person.field(WORDS).focus()
    await person.tap('Save')
    await shows('Too long: 81 of 80 characters')
    await person.type('Who for', 'Sam')
    await person.field(WORDS).focus()
    await person.tap('Save')
    await shows('Pick when it is due')
    await person.openRow('+1 h')
    await shows('“1 day before” has already passed')
    await person.type('Due', '2027-01-05T10:00')
    await person.tap('Save')
    await shows(PAST, 'Use tomorrow 9:00')
  })

  onPhone('each tap in Confirm shows its result', async (person, shows) => {
    await person.signUp({ withAi: true })
    await person.interpret('hello')
    await shows("Couldn't read that — set details yourself")
    await person.type(WORDS, 'Send Sarah the figures by Friday')
    await person.tap('Interpret')
    await shows('Fri 8 Jan', 'In 2 days · any time that day', 'Confirm', 'Edit text')
    await person.tap('Change')
    await shows('In 2 days · any time that day', 'Next week', 'Any time that day')
    await person.type('Due', '2027-01-05')
    await person.openRow('Check in')
    await shows('The day before')
    await person.tap('Confirm')
    await shows(PAST, 'Use tomorrow 9:00')
    await person.openRow('Next week')
    await person.type('Title', '')
    await person.tap('1 day before', 'radio')
    await person.tap('Confirm')
    await shows('The title cannot be empty')
  })

  onPhone('each tap in Edit and Reschedule shows its result, and the title wraps', async (person, shows) => {
    await person.signUp()
    await person.add(LONG_TITLE, '2027-01-08T10:00')
    await person.openRow('Ring the dentist')
    await person.tap('Reschedule')
    await person.type('Due', '2200-01-01T10:00')
    await person.tap('Save')
    await shows('Pick a date before the year 2200')
    await person.tap('Close')
    await person.tap('Edit')
    const hidden = title => [title.scrollWidth - title.clientWidth, title.scrollHeight - title.clientHeight]
    assert.deepEqual(await person.field('Title').evaluate(hidden), [0, 0])
    await person.openRow('Check in,')
    await shows('At the due time', '1 day before', 'Save')
    await person.type('Due', '2027-01-05T10:00')
    await person.type('Title', 'Ring')
    await person.tap('Save')
    await shows(PAST, 'Use tomorrow 9:00')
    await doubleTextSize(person)
    await assertFits(person)
  })
}

story('nothing moves when the option appears, or when the signal returns', async person => {
  await signUpAndGoOffline(person)
  await person.tap('Add')
  await person.type(WORDS, 'dentist')
  const parts = [
    person.control('button', 'Save'),
    person.field('Due'),
    person.control('heading', 'New commitment'),
  ]
  const places = () => Promise.all(parts.map(part => part.boundingBox()))
  const before = await places()
  await person.type(WORDS, 'dentist thursday 3pm')
  await person.sees('Tomorrow, Thu 7 Jan, 15:00')
  assert.deepEqual(await places(), before)
  await person.context.setOffline(false)
  await person.sees('Interpret')
  assert.deepEqual(await places(), before)
})

story('launch and typing do not wait for the reader', async (person, site) => {
  const html = await (await fetch(site.url.replace('localhost', '127.0.0.1'))).text()
  const held = []
  await person.page.route(
    url => url.pathname.endsWith('.js') && !html.includes(url.pathname),
    route => held.push(route),
  )
  await person.signUp()
  await person.tap('Add')
  await person.type(WORDS, 'dentist thursday 3pm')
  await person.misses('From your words, read on this phone')
  assert.equal(held.length, 1)
  await held[0].continue()
  await person.sees('Tomorrow, Thu 7 Jan, 15:00')
})

story('a reload on Confirm keeps the corrections, and Edit text still leads to the words', async person => {
  await person.signUp({ withAi: true })
  await person.interpret('Call mum Sunday 6pm')
  await person.type('Title', 'Call mum back')
  await person.page.waitForFunction(() => Object.values(localStorage).join().includes('Call mum back'))
  await person.page.reload()
  assert.equal(await person.field('Title').inputValue(), 'Call mum back')
  await person.tap('Edit text')
  assert.equal(await person.field(WORDS).inputValue(), 'Call mum Sunday 6pm')
})

story('a pasted message scrolls inside its box, clear of the label', async person => {
  await person.signUp()
  await person.tap('Add')
  await person.type(WORDS, `${LONG_TITLE}. `.repeat(5))
  await person.page.waitForTimeout(500)
  const label = await person.page.getByTestId('text-input-outlined-label-active').boundingBox()
  const box = await person.field(WORDS).boundingBox()
  assert.ok(label.y + label.height <= box.y)
})

import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import english from './english'

const SOURCE = join(__dirname, '..')

const code = readdirSync(SOURCE, { recursive: true })
  .filter(path => path.endsWith('.js') && !/test|english/.test(path))
  .map(path => readFileSync(join(SOURCE, path), 'utf8'))
  .join('\n')

const pathsOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : pathsOf(value, `${prefix}${key}.`),
  )

const paths = pathsOf(english)
const keyOf = path => path.replace(/_(one|other)$/, '')

// iOS's name for a type of file.
const NO_KEYS = ['public.json']

// Whatever `t` is given in quotes, and every quoted dotted name, since keys are also kept in tables.
const asked = new Set(
  [...code.matchAll(/\bt\(\s*'([^']+)'|'([a-z]\w*(?:\.\w+)+)'/g)].map(
    ([, direct, dotted]) => direct ?? dotted,
  ),
)

test('no key is put together at run time, where nothing could check it', () => {
  const groups = Object.keys(english).join('|')
  expect(
    code.match(
      new RegExp(`\\bt\\(\\s*\`.*|\`(?:${groups})\\.[\\w.]*\\$.*|'(?:${groups})\\.[\\w.]*' \\+.*`, 'g'),
    ),
  ).toBeNull()
})

test('every string that the code asks for exists, in both numbers if it counts something', () => {
  const exists = key =>
    paths.includes(key) || ['_one', '_other'].every(ending => paths.includes(key + ending))
  expect(asked.size).toBeGreaterThan(300)
  expect([...asked].filter(key => !exists(key) && !NO_KEYS.includes(key))).toEqual([])
})

test('every string is asked for', () => {
  expect(paths.filter(path => !asked.has(keyOf(path)))).toEqual([])
})

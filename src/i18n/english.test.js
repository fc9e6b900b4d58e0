import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import english from './english'

const SOURCE = join(__dirname, '..')

const code = readdirSync(SOURCE, { recursive: true })
  .filter(path => path.endsWith('.js') && !/test|english/.test(path))
  .map(path => readFileSync(join(SOURCE, path), 'utf8'))
  .join('\n')

const keysOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key.replace(/_(one|other)$/, '') : keysOf(value, `${prefix}${key}.`),
  )

const keys = keysOf(english)
const groups = Object.keys(english).filter(key => typeof english[key] === 'object')

// Every quoted key in the code, as a pattern in which a computed part matches anything.
const uses = [
  ...code.matchAll(
    new RegExp(
      `'((?:${groups.join('|')})\\.[\\w.]+)'|\\bt\\(['\`]([^'\`$]*(?:\\$\\{.*?\\}[\\w.]*)*)['\`]|\`((?:${groups.join('|')})\\..*?)\``,
      'g',
    ),
  ),
]
  .map(match => match.slice(1).find(Boolean))
  .map(key => new RegExp(`^${key.replace(/\$\{.*?\}/g, '\\w+')}$`))

test('every string that the code asks for exists', () => {
  expect(uses.length).toBeGreaterThan(150)
  expect(uses.filter(use => !keys.some(key => use.test(key)))).toEqual([])
})

test('every string is asked for', () => {
  expect(keys.filter(key => !uses.some(use => use.test(key)))).toEqual([])
})

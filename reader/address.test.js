import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isAddress } from './address.js'

const accepted = addresses => addresses.filter(isAddress)
const words = text => text.trim().split(/\s+/)

test('real addresses are accepted', () => {
  const real = words(`
    i@example.com Ada.Lovelace@Example.CO.UK ada+work@example.com o'brien@example.ie _ada_@example.com
    a-b@my-host.example.museum 12345@163.com r&d@example.com +15550100@fax.example.com ada=x@x.io
    a1b2c3@privaterelay.appleid.com ada@xn--bcher-kva.example ada@example.xn--p1ai
    zoë@exämple.de zoe\u0308@example.com İpek@example.com.tr иван@пример.рф 用户@例子.广告 δοκιμή@παράδειγμα.ελ
    अजय@डाटा.भारत ユーザー@例え.コム 철수@예시.한국 علي@مثال.مصر סער@דוגמה.ישראל สมชาย@ตัวอย่าง.ไทย pau@col·legi.cat
  `)
  assert.deepEqual(accepted(real), real)
  assert.ok(isAddress('  ada@example.com\n'))
})

test('stray punctuation is refused before, after and beside the @', () => {
  const slips = [...',.;:!?\'"`()[]{}<>\\/|*#&%$~^@’“”«»，。、…'].flatMap(mark => [
    `${mark}i@example.com`,
    `i${mark}@example.com`,
    `i@${mark}example.com`,
    `i@example${mark}.com`,
    `i@example.${mark}com`,
    `i@example.com${mark}`,
  ])
  assert.deepEqual(accepted(slips), [])
})

test('what is not one whole address is refused', () => {
  const broken = words(`
    ada ada@ @example.com ada@example ada@example,com a..b@example.com a,b@example.com a(b)c@example.com
    mailto:ada@example.com <ada@example.com> ada@example.com,bob@example.com ada@-example.com ada@example-.com
    ada@exa_mple.com ada@example.c ada@example.com1 ada@example.com- ada@example.xn-- ada@192.0.2.1
    ada@[192.0.2.1] ada\u200b@example.com a\0b@example.com ada@example.com🙂 \ud800@example.com
  `)
  assert.deepEqual(accepted([...broken, '', 'a b@example.com', 'ada@example.com\nbob']), [])
})

test('each part is bounded as in mail', () => {
  const a = count => 'a'.repeat(count)
  const ofLengths = extra => [
    `${a(64 + extra)}@example.com`,
    `i@${a(63 + extra)}.com`,
    `${a(64)}@${a(63)}.${a(63)}.${a(57 + extra)}.com`,
  ]
  assert.deepEqual(accepted(ofLengths(0)), ofLengths(0))
  assert.deepEqual(accepted(ofLengths(1)), [])
})

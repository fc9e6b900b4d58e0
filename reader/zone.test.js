import { IANAZone } from 'luxon'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { zoneNamed } from './zone.js'

test("remembered offsets are Luxon's own, and are forgotten in every zone once there are too many", () => {
  const names = ['Europe/London', 'Australia/Lord_Howe', 'America/New_York']
  for (let hour = 0; hour < 8000; hour++) {
    const ms = Date.UTC(2027, 0, 1, hour, 50)
    for (const name of names) assert.equal(zoneNamed(name).offset(ms), IANAZone.create(name).offset(ms))
  }
  assert.ok(names.reduce((sum, name) => sum + zoneNamed(name).offsets.size, 0) < 5000)
})

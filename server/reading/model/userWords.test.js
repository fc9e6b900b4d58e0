import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isFromUserWords } from './userWords.js'

test('a symbol that the user did not write is not from their words', () => {
  assert.equal(isFromUserWords('Pay Sam £50', 'pay sam £50 sometime'), true)
  assert.equal(isFromUserWords('Pay Sam $50', 'pay sam £50 sometime'), false)
})

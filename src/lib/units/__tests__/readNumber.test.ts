import fc from 'fast-check'

import { readNumber } from '../readNumber'

test.each([
  ['72', [72]],
  [' 72.5 ', [72.5]],
  ['72,5', [72.5]],
  ['72.', [72]],
  [',5', [0.5]],
  ['+3', [3]],
  ['−0,4', [-0.4]],
  ['0.500', [0.5]],
  ['1.500', [1.5, 1500]],
  ['1,500', [1.5, 1500]],
  ['1,234.5', [1234.5]],
  ['1.234,5', [1234.5]],
  ['1\u202f234,5', [1234.5]],
  ['1’234.5', [1234.5]],
  ['1.234.567', [1234567]],
  ['７２．５', [72.5]],
  ['٧٢٫٥', [72.5]],
])('%j can mean %j', (text, values) => {
  expect(readNumber(text)).toEqual(values)
})

// prettier-ignore
test.each(['', '.', '-', '7o', '72 kg', '72 5', '7,2,5', '1.234.5', '1e3', '0x10', '7²', 'Infinity', '--5'])(
  '%j is not a number',
  (text) => expect(readNumber(text)).toEqual([]),
)

test('either decimal mark gives the same single value', () => {
  fc.assert(
    fc.property(fc.nat(99_999), fc.constantFrom('.', ','), (cents, mark) => {
      const text = (cents / 100).toFixed(2).replace('.', mark)
      expect(readNumber(text)).toEqual([cents / 100])
    }),
    { seed: 1 },
  )
})

test('too many digits are not infinity', () => {
  expect(readNumber('9'.repeat(400))).toEqual([])
})

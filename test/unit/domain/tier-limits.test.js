import { getRemainingCapacity } from '#src/domain/tier-limits.js'

test.each([
  [0, 'records', 25],
  [24, 'records', 1],
  [25, 'records', 0],
  [40, 'records', 0],
  [4, 'wantItems', 1],
  [5, 'wantItems', 0],
  [9, 'wantItems', 0]
])('a free user with %i %s can add %i', (savedCount, collectionName, expectedCapacity) => {
  expect(getRemainingCapacity({ collectionName, savedCount, isPro: false })).toBe(expectedCapacity)
})

test.each(['records', 'wantItems'])('a subscriber has no limit on %s', (collectionName) => {
  expect(getRemainingCapacity({ collectionName, savedCount: 5000, isPro: true })).toBe(Infinity)
})

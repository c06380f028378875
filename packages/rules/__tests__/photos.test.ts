import fc from 'fast-check'
import { applyPhotoChanges, photoChangesBetween } from '../src'
import { check } from './support/arbitraries'

const photos = fc.shuffledSubarray([...'abcdefgh'])

it('gives the edited list when nobody else changed the photos, however often it is applied', () => {
  check(
    fc.property(photos, photos, (before, after) => {
      const changes = photoChangesBetween(before, after)
      expect(applyPhotoChanges(before, changes)).toEqual(after)
      expect(applyPhotoChanges(after, changes)).toEqual(after)
    }),
  )
})

it('keeps what either of two people added, and drops what either removed', () => {
  check(
    fc.property(photos, photos, photos, (before, mine, theirs) => {
      const survives = (key: string) => !before.includes(key) || (mine.includes(key) && theirs.includes(key))
      const expected = [...new Set([...mine, ...theirs])].filter(survives)
      expect(applyPhotoChanges(theirs, photoChangesBetween(before, mine)).sort()).toEqual(expected.sort())
    }),
  )
})

import { describe, expect, it } from 'vitest'
import { assembleFactors } from './assemble'
import type { Dataset } from './draft'
import { createDataset, GWP_SETS, SOURCE } from './fixtures'
import { mergeLibrary } from './versioning'

function buildLibrary(dataset: Dataset) {
  return {
    gwpSets: GWP_SETS,
    sources: [dataset.source],
    factors: assembleFactors([dataset], GWP_SETS),
  }
}

const firstLibrary = mergeLibrary(null, buildLibrary(createDataset({}, {})))

describe('mergeLibrary', () => {
  it('starts at version 1', () => {
    expect(firstLibrary).toMatchObject({
      version: 1,
      factors: [{ libraryVersion: 1 }, { libraryVersion: 1 }],
    })
  })

  it('keeps the version if nothing changed', () => {
    expect(mergeLibrary(firstLibrary, buildLibrary(createDataset({}, {})))).toEqual(firstLibrary)
  })

  it('gives only an added factor the new version', () => {
    const library = mergeLibrary(firstLibrary, buildLibrary(createDataset({}, {}, {})))
    expect(library.factors.map(({ libraryVersion }) => libraryVersion)).toEqual([1, 1, 2])
  })

  it('archives a factor that is no longer built', () => {
    expect(mergeLibrary(firstLibrary, buildLibrary(createDataset({})))).toMatchObject({
      version: 2,
      factors: [
        { archived: false, libraryVersion: 1 },
        { archived: true, libraryVersion: 2 },
      ],
    })
  })

  it('archives a factor only once', () => {
    const secondLibrary = mergeLibrary(firstLibrary, buildLibrary(createDataset({})))
    expect(mergeLibrary(secondLibrary, buildLibrary(createDataset({})))).toEqual(secondLibrary)
  })

  it('keeps the source of an edition that a correction replaces', () => {
    const correction = { ...createDataset({ values: 3 }), source: { ...SOURCE, id: 'test-2025r2' } }
    const { sources } = mergeLibrary(firstLibrary, buildLibrary(correction))
    expect(sources.map(({ id }) => id)).toEqual(['test-2025r2', 'test-2025'])
  })

  it('rejects a changed value under an existing id', () => {
    expect(() =>
      mergeLibrary(firstLibrary, buildLibrary(createDataset({ values: 3 }, {}))),
    ).toThrow('test-2025-row0-stationary_fuel changed (co2eDirect)')
  })

  it('rejects a changed GWP set', () => {
    const built = {
      ...buildLibrary(createDataset({}, {})),
      gwpSets: GWP_SETS.map((gwpSet) => ({ ...gwpSet, ch4: 30 })),
    }
    expect(() => mergeLibrary(firstLibrary, built)).toThrow('gwpSets differ')
  })
})

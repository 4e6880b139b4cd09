import { FACTOR_ROWS_JSON, HEADER_JSON } from '../seed/factor-library.gen'
import {
  decodeFactorRows,
  type FactorLibrary,
  type FactorRow,
  type LibraryHeader,
} from './library-format'

export type { FactorLibrary, LibraryFactor, LibraryHeader } from './library-format'

let header: LibraryHeader | undefined
let library: FactorLibrary | undefined

/** Returns the version, GWP sets and sources without parsing any factor. */
export function loadLibraryHeader(): LibraryHeader {
  header ??= JSON.parse(HEADER_JSON) as LibraryHeader
  return header
}

/** Parses the bundled seed on the first call and returns the same object afterwards. */
export function loadFactorLibrary(): FactorLibrary {
  if (!library) {
    const { version, gwpSets, sources } = loadLibraryHeader()
    const rows = JSON.parse(FACTOR_ROWS_JSON) as FactorRow[]
    library = { version, gwpSets, sources, factors: decodeFactorRows(rows, sources) }
  }
  return library
}

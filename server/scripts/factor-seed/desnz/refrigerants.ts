import {
  GLOBAL_REGION,
  GWP_SET_IDS,
  sumValues,
  type Category,
  type FactorTag,
  type GasGroup,
} from '@scopebook/emissions'
import { getElement, readAdemeElements } from '../ademe/elements'
import type { ReadFile } from '../csv'
import { scaleMasses, type FactorDraft, type GasMasses } from '../draft'
import { readBlendCompositions, type BlendComponent } from '../epa/hub-tables'
import { readGwpTable, type GwpBySet } from '../ipcc'
import type { DesnzRow } from './rows'

/** What gives a gas its GWP in the sets other than AR5, which is all that DESNZ publishes. */
export interface GwpReferences {
  gwpTable: Map<string, GwpBySet>
  compositions: Map<string, BlendComponent[]>
  ar6ByBlend: Record<string, number>
}

const GROUP_ID = '3'
const KYOTO_COLUMN = 'Emissions including only Kyoto products'
const NON_KYOTO_COLUMN = 'Emissions including only non-Kyoto products'

/** DESNZ rounds a blend's GWP to a whole number. */
const BLEND_TOLERANCE = 1

/** Gases whose label does not yield their name and their species in the IPCC table by rule. */
const NAMED_GASES: Record<string, { name: string; species: string; gasGroup?: GasGroup }> = {
  'Carbon dioxide': { name: 'R-744 (CO₂)', species: 'CO2', gasGroup: 'CO2' },
  'Sulphur hexafluoride (SF6)': {
    name: 'Sulphur hexafluoride (SF₆)',
    species: 'SF6',
    gasGroup: 'SF6',
  },
  'Nitrogen trifluoride': { name: 'Nitrogen trifluoride (NF₃)', species: 'NF3', gasGroup: 'NF3' },
  'Perfluoromethane (PFC-14)': { name: 'PFC-14 (CF₄)', species: 'CF4' },
  'Perfluoroethane (PFC-116)': { name: 'PFC-116 (C₂F₆)', species: 'C2F6' },
  'Perfluoropropane (PFC-218)': { name: 'PFC-218 (C₃F₈)', species: 'C3F8' },
  'Perfluorocyclobutane (PFC-318)': { name: 'PFC-318 (c-C₄F₈)', species: 'cC4F8' },
  'Perfluorobutane (PFC-3-1-10)': { name: 'PFC-3-1-10 (C₄F₁₀)', species: 'C4F10' },
  'Perfluoropentane (PFC-4-1-12)': { name: 'PFC-4-1-12 (C₅F₁₂)', species: 'C5F12' },
  'Perfluorohexane (PFC-5-1-14)': { name: 'PFC-5-1-14 (C₆F₁₄)', species: 'C6F14' },
  'PFC-9-1-18': { name: 'PFC-9-1-18 (C₁₀F₁₈)', species: 'C10F18' },
  Perfluorocyclopropane: { name: 'PFC-c216 (c-C₃F₆)', species: 'cC3F6' },
  'HFC-43-I0mee': { name: 'HFC-43-10mee', species: 'HFC4310mee' },
  'Carbon tetrachloride': { name: 'Carbon tetrachloride', species: 'CCl4' },
  'Methyl bromide': { name: 'Methyl bromide', species: 'CH3Br' },
  'Methyl chloroform': { name: 'Methyl chloroform', species: 'CH3CCl3' },
  'Methylene chloride': { name: 'Methylene chloride', species: 'CH2Cl2' },
  'Methyl chloride': { name: 'Methyl chloride', species: 'CH3Cl' },
  'Trifluoromethyl sulphur pentafluoride': {
    name: 'Trifluoromethyl sulphur pentafluoride',
    species: 'SF5CF3',
  },
}

const COMPONENT_SPECIES: Record<string, string> = { 'PFC-116': 'C2F6', 'PFC-218': 'C3F8' }

/** Blends whose Kyoto CO₂e comes mostly from PFCs. In all others it comes from HFCs. */
const PFC_BLENDS = ['R-403A', 'R-403B', 'R-405A', 'R-412A', 'R-508A', 'R-508B', 'R-509A']

/** Pure HFC blends that have no composition in the EPA Hub, but an AR6 value from ADEME. */
const ADEME_BLEND_IDS = { 'R-407F': '43631', 'R-427A': '43636' }

const EVERYDAY_SPECIES = ['HFC32', 'HFC134a', 'HCFC22', 'CO2', 'SF6', 'R-404A', 'R-407C', 'R-507A']

/** The three main gases, released by a process. As masses they follow the period's GWP set. */
const PROCESS_GASES: Record<string, { name: string; masses: GasMasses }> = {
  'Carbon dioxide': { name: 'Carbon dioxide (CO₂)', masses: { co2: 1, ch4: 0, n2o: 0 } },
  Methane: { name: 'Methane (CH₄)', masses: { co2: 0, ch4: 1, n2o: 0 } },
  'Nitrous oxide': { name: 'Nitrous oxide (N₂O)', masses: { co2: 0, ch4: 0, n2o: 1 } },
}

export function readGwpReferences(readFile: ReadFile): GwpReferences {
  const elements = readAdemeElements(readFile)
  return {
    gwpTable: readGwpTable(readFile),
    compositions: readBlendCompositions(readFile),
    ar6ByBlend: Object.fromEntries(
      Object.entries(ADEME_BLEND_IDS).map(([blend, id]) => [
        blend,
        getElement(elements, id).totalKg,
      ]),
    ),
  }
}

/** Labels look like `R410A`, `HFC-134a`, `HCFC-22/R22 = chlorodifluoromethane` or `R290 = propane`. */
function identifyGas(label: string): { name: string; species: string; gasGroup?: GasGroup } {
  const namedGas = NAMED_GASES[label]
  if (namedGas) return namedGas

  const [, number, commonName] = /^R(\d+\w*)\*?(?: = (.+))?$/.exec(label) ?? []
  if (number) {
    const name = commonName ? `R-${number.toLowerCase()} (${commonName})` : `R-${number}`
    return { name, species: `R-${number}` }
  }

  const [designation = label] = label.split(/[/ ]/)
  const species = designation.replaceAll('-', '')
  const [, halocarbonNumber] = /^(?:HFC|HCFC|CFC)-(\w+)$/.exec(designation) ?? []
  return { name: halocarbonNumber ? `R-${halocarbonNumber} (${designation})` : label, species }
}

function getKyotoGroup(name: string): GasGroup {
  return name.startsWith('PFC') || PFC_BLENDS.includes(name) ? 'PFCs' : 'HFCs'
}

/** Weights the components that count towards the factor: Kyoto gases, or else HCFCs. */
function calculateBlendGwps(
  components: BlendComponent[],
  isKyoto: boolean,
  gwpTable: GwpReferences['gwpTable'],
): GwpBySet {
  const pattern = isKyoto ? /^(HFC|PFC)-/ : /^HCFC-/
  const gwpBySet: GwpBySet = {}
  for (const setId of GWP_SET_IDS) {
    const terms = components
      .filter(({ species }) => pattern.test(species))
      .map(({ species, massFraction }) => {
        const gwp = gwpTable.get(COMPONENT_SPECIES[species] ?? species.replace('-', ''))?.[setId]
        if (gwp === undefined) throw new Error(`Blend component ${species} has no ${setId} GWP`)
        return massFraction * gwp
      })
    gwpBySet[setId] = sumValues(terms)
  }
  return gwpBySet
}

function findGwps(
  species: string,
  publishedGwp: number,
  isKyoto: boolean,
  references: GwpReferences,
): GwpBySet {
  const pureGwps = references.gwpTable.get(species)
  if (pureGwps) return pureGwps

  const components = references.compositions.get(species)
  if (!components) {
    // DESNZ takes non-Kyoto gases that AR5 lacks from other reports, so their set is unknown.
    const ar6 = references.ar6ByBlend[species]
    return isKyoto ? { AR5: publishedGwp, ...(ar6 !== undefined && { AR6: ar6 }) } : {}
  }

  const blendGwps = calculateBlendGwps(components, isKyoto, references.gwpTable)
  if (Math.abs((blendGwps.AR5 ?? 0) - publishedGwp) > BLEND_TOLERANCE) {
    throw new Error(
      `${species}: components give an AR5 GWP of ${blendGwps.AR5}, but DESNZ publishes ${publishedGwp}`,
    )
  }
  return { ...blendGwps, AR5: publishedGwp }
}

function listRankTags(species: string, isKyoto: boolean): FactorTag[] {
  if (species === 'R-410A') return ['primary']
  if (EVERYDAY_SPECIES.includes(species)) return ['everyday']
  return isKyoto ? [] : ['specialist']
}

function createBaseDraft(
  row: DesnzRow,
  year: number,
  name: string,
  category: Category,
): FactorDraft {
  const values = row.co2e.total ?? NaN
  return {
    rowKey: row.key,
    name,
    category,
    activityUnit: 'kg',
    region: GLOBAL_REGION,
    year,
    tags: [],
    values,
  }
}

function createProcessGasDrafts(row: DesnzRow, year: number): FactorDraft[] {
  const gas = PROCESS_GASES[row.level3]
  if (!gas) return []

  return (['kg', 't'] as const).map((activityUnit) => {
    const kgPerUnit = activityUnit === 't' ? 1000 : 1
    return {
      ...createBaseDraft(row, year, `${gas.name} released`, 'process_emissions'),
      rowKey: `${row.key}_${activityUnit}`,
      activityUnit,
      tags: [gas.masses.co2 > 0 ? 'primary' : 'everyday'],
      values: scaleMasses(gas.masses, kgPerUnit),
      publishedTotal: {
        co2eKg: (row.co2e.total ?? NaN) * kgPerUnit,
        gwpSetId: 'AR5',
        toleranceKg: 0,
      },
    }
  })
}

function createRefrigerantDrafts(
  kyotoRow: DesnzRow | undefined,
  nonKyotoRow: DesnzRow | undefined,
  year: number,
  references: GwpReferences,
): FactorDraft[] {
  const isKyoto = (kyotoRow?.co2e.total ?? 0) > 0
  const row = isKyoto ? kyotoRow : nonKyotoRow
  const publishedGwp = row?.co2e.total
  if (!row || publishedGwp === undefined) return []

  const { name, species, gasGroup = getKyotoGroup(name) } = identifyGas(row.level3)
  const nonKyotoCo2e = isKyoto ? nonKyotoRow?.co2e.total : undefined
  const draft: FactorDraft = {
    ...createBaseDraft(row, year, isKyoto ? name : `${name}, non-Kyoto`, 'refrigerants'),
    tags: listRankTags(species, isKyoto),
    refrigerant: {
      gasGroup: isKyoto ? gasGroup : 'non_kyoto',
      gwpBySet: findGwps(species, publishedGwp, isKyoto, references),
      ...(nonKyotoCo2e !== undefined && { nonKyotoCo2e }),
    },
    publishedTotal: { co2eKg: publishedGwp, gwpSetId: 'AR5', toleranceKg: 0 },
  }

  const isProcessGas = name.startsWith('PFC') || species === 'SF6' || species === 'NF3'
  if (!isProcessGas) return [draft]
  return [draft, { ...draft, name: `${name} released`, category: 'process_emissions' }]
}

/** Each gas has a Kyoto row and a non-Kyoto row, either of which may be blank. */
export function createGasDrafts(
  rows: DesnzRow[],
  year: number,
  references: GwpReferences,
): FactorDraft[] {
  const gasRows = rows.filter(({ groupId }) => groupId === GROUP_ID)
  return [...new Set(gasRows.map(({ level3 }) => level3))].flatMap((label) => {
    const [kyotoRow, nonKyotoRow] = [KYOTO_COLUMN, NON_KYOTO_COLUMN].map((column) =>
      gasRows.find(({ level3, columnText }) => level3 === label && columnText === column),
    )
    const isRefrigerant = label in NAMED_GASES || !(label in PROCESS_GASES)
    return [
      ...(kyotoRow ? createProcessGasDrafts(kyotoRow, year) : []),
      ...(isRefrigerant ? createRefrigerantDrafts(kyotoRow, nonKyotoRow, year, references) : []),
    ]
  })
}

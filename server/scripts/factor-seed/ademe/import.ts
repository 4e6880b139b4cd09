import type { Category, FactorTag } from '@scopebook/emissions'
import type { ReadFile } from '../csv'
import { readNaturalGasDensity } from '../desnz/fuel-properties'
import { demotePrimary, type Dataset, type FactorDraft } from '../draft'
import { getElement, getPart, getUnit, readAdemeElements, type AdemeElement } from './elements'
import {
  CARS,
  ELECTRICITY_IDS,
  FREIGHT,
  MOBILE_FUELS,
  NATURAL_GAS_VOLUME_ID,
  OTHER_TRAVEL,
  SPEND_RATIOS,
  STATIONARY_FUELS,
  USUAL_COMMUTE_ID,
  type Selection,
} from './selection'

type Elements = Map<string, AdemeElement>

const EDITION_YEAR = 2025
const SPEND_UNIT_PATTERN = /^kgCO2e\/keuro \((\d{4})\) HT$/

/** Describes an element's lifecycle total, for France only. */
function createDraft(
  elements: Elements,
  [id, name, rank]: Selection,
  category: Category,
): FactorDraft {
  const element = getElement(elements, id)
  return {
    rowKey: id,
    name,
    category,
    activityUnit: getUnit(element),
    region: 'FR',
    year: EDITION_YEAR,
    tags: rank ? [rank, 'domestic_only'] : ['domestic_only'],
    values: element.totalKg,
  }
}

function createLifecycleDraft(
  elements: Elements,
  selection: Selection,
  category: Category,
): FactorDraft {
  const draft = createDraft(elements, selection, category)
  return { ...draft, tags: [...draft.tags, 'lifecycle'] }
}

/** Scope 1 is the combustion part alone. */
function createCombustionDraft(
  elements: Elements,
  selection: Selection,
  category: Category,
): FactorDraft {
  const { co2eKg, biogenicCo2Kg } = getPart(getElement(elements, selection[0]), 'Combustion')
  return {
    ...createDraft(elements, selection, category),
    values: co2eKg,
    biogenicCo2: biogenicCo2Kg,
  }
}

function importUpstreamFuels(elements: Elements): FactorDraft[] {
  const selectionsById = new Map(
    [...MOBILE_FUELS, ...STATIONARY_FUELS].map((selection) => [selection[0], selection]),
  )
  return [...selectionsById.values()].map((selection) => {
    const draft = createDraft(elements, selection, 'upstream_energy')
    return {
      ...draft,
      name: `Well-to-tank: ${draft.name}`,
      tags: demotePrimary(draft.tags),
      values: getPart(getElement(elements, selection[0]), 'Amont').co2eKg,
    }
  })
}

function importUpstreamElectricity(elements: Elements): FactorDraft[] {
  const parts: { rowKey: string; type: string; label: string; rank: FactorTag }[] = [
    {
      rowKey: 'grid_losses',
      type: 'Transport et distribution',
      label: 'Grid losses',
      rank: 'primary',
    },
    { rowKey: 'grid_upstream', type: 'Amont', label: 'Well-to-tank', rank: 'everyday' },
  ]
  return Object.entries(ELECTRICITY_IDS).flatMap(([year, id]) =>
    parts.map(({ rowKey, type, label, rank }) => ({
      ...createDraft(elements, [id, `${label}: Electricity, France`, rank], 'upstream_energy'),
      rowKey,
      year: Number(year),
      values: getPart(getElement(elements, id), type).co2eKg,
    })),
  )
}

function importTravel(elements: Elements): FactorDraft[] {
  return [...CARS, ...OTHER_TRAVEL].flatMap((selection) => {
    const draft = createLifecycleDraft(elements, selection, 'business_travel')
    const commutingTags: FactorTag[] =
      selection[0] === USUAL_COMMUTE_ID
        ? ['primary', 'domestic_only', 'lifecycle']
        : demotePrimary(draft.tags)
    return [draft, { ...draft, category: 'commuting' as const, tags: commutingTags }]
  })
}

/** The cooling default is the only published cooling factor, so it also serves abroad. */
function importDefaultNetworks(elements: Elements): FactorDraft[] {
  const heat: Selection = ['47684', 'District heat, unlisted French network', 'primary']
  const cooling: Selection = ['46762', 'District cooling, French default']
  return [
    createLifecycleDraft(elements, heat, 'heating_cooling'),
    { ...createDraft(elements, cooling, 'heating_cooling'), tags: ['everyday', 'lifecycle'] },
  ]
}

function getSector({ name }: AdemeElement): string {
  return name.replace(/\s*[-–]\s*\d{4}$/, '')
}

/** Each price year is its own element, in kg per thousand euros before tax. */
function importSpendRatios(elements: Elements): FactorDraft[] {
  const ratios = [...elements.values()].filter(({ unitLabel }) =>
    SPEND_UNIT_PATTERN.test(unitLabel),
  )
  return SPEND_RATIOS.flatMap(([id, name, rank]) => {
    const sector = getSector(getElement(elements, id))
    return ratios
      .filter((ratio) => getSector(ratio) === sector)
      .map((ratio): FactorDraft => ({
        rowKey: id,
        name: `${name}, spend before tax`,
        category: 'purchased_goods',
        activityUnit: 'EUR',
        region: 'FR',
        year: Number(SPEND_UNIT_PATTERN.exec(ratio.unitLabel)?.[1]),
        tags: rank ? [rank, 'spend_based'] : ['spend_based'],
        values: ratio.totalKg / 1000,
      }))
  })
}

export function importAdeme(readFile: ReadFile): Dataset {
  const elements = readAdemeElements(readFile)
  const density = readNaturalGasDensity(readFile)
  const drafts = [
    ...STATIONARY_FUELS.map((fuel) => createCombustionDraft(elements, fuel, 'stationary_fuel')),
    ...[...MOBILE_FUELS, ...CARS].map((fuel) =>
      createCombustionDraft(elements, fuel, 'mobile_fuel'),
    ),
    ...importUpstreamFuels(elements),
    ...importUpstreamElectricity(elements),
    ...importDefaultNetworks(elements),
    ...importTravel(elements),
    ...FREIGHT.map((vehicle) => createLifecycleDraft(elements, vehicle, 'freight')),
    ...importSpendRatios(elements),
  ]
  return {
    source: {
      id: 'ademe-v23_9',
      publisher: 'ADEME',
      title: 'Base Carbone® V23.9',
      licence: 'Licence Ouverte',
      attribution:
        'Source : ADEME, Base Carbone® V23.9, mise à jour du 15/12/2025, Licence Ouverte. Values were converted.',
      url: 'https://base-empreinte.ademe.fr/',
    },
    isTimeSeries: true,
    drafts: drafts.map((draft) =>
      draft.rowKey === NATURAL_GAS_VOLUME_ID ? { ...draft, density } : draft,
    ),
  }
}

import type { FactorTag } from '@scopebook/emissions'
import { parseOptionalValue, parseValue, readRecords, type ReadFile } from '../csv'
import { scaleMasses, type Dataset, type FactorDraft } from '../draft'
import { KG_PER_POUND } from './units'

const DATA_YEAR = 2023
const KG_PER_KWH_PER_LB_PER_MWH = KG_PER_POUND / 1000

/** CH₄ and N₂O rates are rounded to 0.001 lb/MWh before their GWPs apply. */
const ROUNDING_TOLERANCE_KG = 0.0001

const WHOLE_COUNTRIES: Record<string, { rowKey: string; region: string; area: string }> = {
  'U.S.': { rowKey: 'US', region: 'US', area: 'United States average' },
  PRMS: { rowKey: 'PRMS', region: 'PR', area: 'Puerto Rico' },
}

export function importEgrid(readFile: ReadFile): Dataset {
  const records = readRecords(readFile, 'epa-egrid-2023-rev2-subregions.csv', {
    code: 'subregion',
    name: 'name',
    co2: 'co2_lb_per_mwh',
    ch4: 'ch4_lb_per_mwh',
    n2o: 'n2o_lb_per_mwh',
    co2e: 'co2e_lb_per_mwh',
    lossFraction: 'grid_gross_loss_fraction',
  })

  const drafts = records.flatMap((record): FactorDraft[] => {
    const country = WHOLE_COUNTRIES[record.code]
    const { rowKey, region, area } = country ?? {
      rowKey: record.code,
      region: 'US',
      area: `${record.name} (${record.code})`,
    }
    const tags: FactorTag[] = country ? ['primary', 'domestic_only'] : ['domestic_only']
    const rates = {
      co2: parseValue(record.co2),
      ch4: parseValue(record.ch4),
      n2o: parseValue(record.n2o),
    }

    function createDraft(
      name: string,
      category: FactorDraft['category'],
      share: number,
    ): FactorDraft {
      const multiplier = share * KG_PER_KWH_PER_LB_PER_MWH
      return {
        rowKey,
        name,
        category,
        activityUnit: 'kWh',
        region,
        year: DATA_YEAR,
        tags,
        values: scaleMasses(rates, multiplier),
        publishedTotal: {
          co2eKg: parseValue(record.co2e) * multiplier,
          gwpSetId: 'AR5',
          toleranceKg: share * ROUNDING_TOLERANCE_KG,
        },
      }
    }

    const grid = createDraft(`Grid electricity, ${area}`, 'electricity', 1)
    const lossFraction = parseOptionalValue(record.lossFraction)
    if (lossFraction === null) return [grid]

    // The loss fraction is a share of generation, while the quantity is what was consumed.
    const lossPerKwhConsumed = lossFraction / (1 - lossFraction)
    return [
      grid,
      createDraft(`Grid losses: Electricity, ${area}`, 'upstream_energy', lossPerKwhConsumed),
    ]
  })

  return {
    source: {
      id: 'egrid-2023r2',
      publisher: 'US EPA',
      title: 'eGRID2023, revision 2, total output emission rates',
      licence: 'US public domain',
      attribution: 'Source: US EPA, eGRID2023 revision 2 (June 2025). Values were converted.',
      url: 'https://www.epa.gov/egrid/summary-data',
    },
    drafts,
  }
}

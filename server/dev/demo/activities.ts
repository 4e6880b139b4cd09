import type { EntryFields } from '../../src/features/entries/entry-schemas'
import type { CreateFacilityInput } from '../../src/features/facilities/facility-schemas'

/** Relative weights from January to December. A month with weight 0 has no entry. */
const SEASONS = {
  heating: [17, 15, 12, 8, 5, 3, 3, 3, 4, 7, 11, 15],
  production: [9, 9, 9.4, 8.6, 8.5, 8.4, 7.4, 6.4, 8.7, 9.2, 9.1, 7.6],
  building: [9.6, 9, 8.6, 7.9, 7.6, 7.9, 8.3, 8.1, 7.7, 8.2, 8.9, 9.5],
  travel: [7, 8, 11, 9, 10, 9, 6, 5, 11, 11, 9, 6],
  quarterly: [0, 0, 1, 0, 0, 1, 0, 0, 1, 0, 0, 1],
  annualService: [0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0],
}

export interface DemoActivity {
  seriesId: string
  /** In the factor's unit, for the oldest year. */
  annualQuantity: number
  monthWeights: number[]
  /** Keyed by month. */
  notes?: Record<number, string>
  /** Changes an entry of the latest year, or drops it by returning null. */
  reviseLatestYear?: (fields: EntryFields) => EntryFields | null
}

export interface DemoFacility extends CreateFacilityInput {
  activities: DemoActivity[]
}

const SERIES = {
  naturalGasKwh: 'desnz-1_100_1004_6-stationary_fuel',
  naturalGasM3: 'desnz-1_100_1004_1-stationary_fuel',
  diesel: 'desnz-1_101_1011_8-mobile_fuel',
  petrol: 'desnz-1_101_1017_8-mobile_fuel',
  lpg: 'desnz-1_100_1003_8-mobile_fuel',
  refrigerant: 'desnz-3_201_2156_3-refrigerants',
  districtHeat: 'desnz-10_401_4003_5-heating_cooling',
  flights: 'desnz-21_316_3180_11-flights',
  rail: 'desnz-25_315_3147_11-business_travel',
  commuting: 'desnz-25_301_3074_4-commuting',
  truckFreight: 'desnz-27_304_3140_14-freight',
  water: 'desnz-17_404_4005_1-water',
  cardboard: 'desnz-19_506_5163_15-purchased_goods',
  landfill: 'desnz-20_507_5313_15-waste',
}

function defineActivity(
  seriesId: string,
  annualQuantity: number,
  season: keyof typeof SEASONS,
  notes?: DemoActivity['notes'],
): DemoActivity {
  return { seriesId, annualQuantity, monthWeights: SEASONS[season], notes }
}

function addCertificate(fields: EntryFields): EntryFields {
  const coveredQuantity = Math.round(fields.quantity * 0.4)
  return { ...fields, marketInstrument: { type: 'certificate', coveredQuantity, kgCo2ePerUnit: 0 } }
}

function estimateDecember(fields: EntryFields): EntryFields {
  if (fields.month !== 12) return fields
  return { ...fields, isEstimated: true, note: 'Estimated until the December invoice arrives.' }
}

// These two leave findings for the data checks.

function omitMonth(month: number): DemoActivity['reviseLatestYear'] {
  return (fields) => (fields.month === month ? null : fields)
}

function mistypeMay(fields: EntryFields): EntryFields {
  return fields.month === 5 ? { ...fields, quantity: fields.quantity * 10 } : fields
}

export const DEMO_FACILITIES: DemoFacility[] = [
  {
    name: 'Gdańsk plant',
    type: 'plant',
    country: 'PL',
    city: 'Gdańsk',
    areaM2: 8400,
    activities: [
      {
        ...defineActivity('eea-PL-electricity', 760_000, 'production', {
          8: 'Two-week summer shutdown of the press line.',
          12: 'Main meter and the compressor room sub-meter.',
        }),
        reviseLatestYear: addCertificate,
      },
      defineActivity(SERIES.naturalGasKwh, 900_000, 'heating', {
        1: 'Hall heating and the curing oven, from the January invoice.',
      }),
      defineActivity(SERIES.lpg, 6000, 'production', { 3: 'Forklift cylinders.' }),
      defineActivity(SERIES.refrigerant, 4.5, 'annualService', {
        6: 'Chiller top-up, from the service report.',
      }),
      defineActivity(SERIES.truckFreight, 620_000, 'production', {
        10: "From the carrier's monthly statement.",
      }),
      defineActivity(SERIES.water, 3800, 'quarterly'),
      defineActivity(SERIES.landfill, 42, 'quarterly', {
        6: 'Weighbridge tickets, April to June.',
      }),
    ],
  },
  {
    name: 'Rotterdam warehouse',
    type: 'warehouse',
    country: 'NL',
    city: 'Rotterdam',
    areaM2: 5200,
    activities: [
      {
        ...defineActivity('eea-NL-electricity', 210_000, 'building'),
        reviseLatestYear: omitMonth(7),
      },
      defineActivity(SERIES.naturalGasM3, 24_000, 'heating', { 11: 'Meter read on the 30th.' }),
      defineActivity(SERIES.diesel, 26_000, 'production', {
        12: 'Fuel card statement, six delivery vans.',
      }),
      defineActivity(SERIES.cardboard, 28, 'quarterly', { 9: 'Shipping boxes and pallet sheets.' }),
    ],
  },
  {
    name: 'Hamburg office',
    type: 'office',
    country: 'DE',
    city: 'Hamburg',
    areaM2: 1350,
    activities: [
      { ...defineActivity('eea-DE-electricity', 62_000, 'building'), reviseLatestYear: mistypeMay },
      {
        ...defineActivity(SERIES.districtHeat, 110_000, 'heating'),
        reviseLatestYear: estimateDecember,
      },
      defineActivity(SERIES.petrol, 7000, 'travel'),
      defineActivity(SERIES.flights, 260_000, 'travel', {
        3: 'Supplier audits in Porto and Turin.',
        9: 'Trade fair in Milan, five people.',
      }),
      defineActivity(SERIES.rail, 90_000, 'travel'),
      defineActivity(SERIES.commuting, 140_000, 'quarterly', {
        12: 'From the staff travel survey.',
      }),
    ],
  },
  {
    name: 'Lyon store',
    type: 'store',
    country: 'FR',
    city: 'Lyon',
    areaM2: 620,
    activities: [
      defineActivity('eea-FR-electricity', 85_000, 'building'),
      {
        ...defineActivity(SERIES.naturalGasKwh, 70_000, 'heating'),
        reviseLatestYear: omitMonth(10),
      },
    ],
  },
]

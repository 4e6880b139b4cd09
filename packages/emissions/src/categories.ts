export const SCOPES = [1, 2, 3] as const
export type Scope = (typeof SCOPES)[number]

export const SCOPE_DETAILS: Record<Scope, { label: string; summary: string; description: string }> =
  {
    1: {
      label: 'Scope 1',
      summary: 'Direct',
      description: 'Fuel you burn and gases you release at sites and in vehicles you run.',
    },
    2: {
      label: 'Scope 2',
      summary: 'Purchased energy',
      description: 'Electricity, heat and cooling that you buy.',
    },
    3: {
      label: 'Scope 3',
      summary: 'Value chain',
      description: 'Travel, waste, freight and everything else that others emit on your behalf.',
    },
  }

export const ISO_CATEGORIES = [1, 2, 3, 4, 5, 6] as const
export type IsoCategory = (typeof ISO_CATEGORIES)[number]

export const ISO_CATEGORY_LABELS: Record<IsoCategory, string> = {
  1: 'Direct emissions',
  2: 'Imported energy',
  3: 'Transportation',
  4: 'Products used by the organisation',
  5: 'Use of the organisation’s products',
  6: 'Other sources',
}

export const SCOPE_3_CATEGORY_LABELS = {
  1: 'Purchased goods and services',
  3: 'Fuel- and energy-related activities',
  4: 'Upstream transportation and distribution',
  5: 'Waste generated in operations',
  6: 'Business travel',
  7: 'Employee commuting',
  11: 'Use of sold products',
} as const
export type Scope3Category = keyof typeof SCOPE_3_CATEGORY_LABELS

interface CategoryDetails {
  label: string
  examples: string
  /** Ionicons glyph name. */
  icon: string
  scope: Scope
  scope3Category: Scope3Category | null
  isoCategory: IsoCategory
}

/** The one table that drives scope, icon, label, report grouping and ISO mapping. */
export const CATEGORY_DETAILS = {
  stationary_fuel: {
    label: 'Stationary fuel',
    examples: 'Boilers, furnaces, generators',
    icon: 'flame-outline',
    scope: 1,
    scope3Category: null,
    isoCategory: 1,
  },
  mobile_fuel: {
    label: 'Vehicle fuel',
    examples: 'Company cars, vans, trucks',
    icon: 'car-outline',
    scope: 1,
    scope3Category: null,
    isoCategory: 1,
  },
  refrigerants: {
    label: 'Refrigerants',
    examples: 'Top-ups of cooling equipment',
    icon: 'snow-outline',
    scope: 1,
    scope3Category: null,
    isoCategory: 1,
  },
  process_emissions: {
    label: 'Process emissions',
    examples: 'Gases released by production',
    icon: 'flask-outline',
    scope: 1,
    scope3Category: null,
    isoCategory: 1,
  },
  electricity: {
    label: 'Electricity',
    examples: 'Grid power, off-site charging',
    icon: 'flash-outline',
    scope: 2,
    scope3Category: null,
    isoCategory: 2,
  },
  heating_cooling: {
    label: 'Heating and cooling',
    examples: 'District heat, steam, chilled water',
    icon: 'thermometer-outline',
    scope: 2,
    scope3Category: null,
    isoCategory: 2,
  },
  flights: {
    label: 'Flights',
    examples: 'Business trips by air',
    icon: 'airplane-outline',
    scope: 3,
    scope3Category: 6,
    isoCategory: 3,
  },
  business_travel: {
    label: 'Business travel',
    examples: 'Trains, taxis, hire cars, hotels',
    icon: 'train-outline',
    scope: 3,
    scope3Category: 6,
    isoCategory: 3,
  },
  waste: {
    label: 'Waste',
    examples: 'Landfill, recycling, wastewater',
    icon: 'trash-outline',
    scope: 3,
    scope3Category: 5,
    isoCategory: 4,
  },
  commuting: {
    label: 'Commuting',
    examples: 'Journeys to work, homeworking',
    icon: 'bicycle-outline',
    scope: 3,
    scope3Category: 7,
    isoCategory: 3,
  },
  freight: {
    label: 'Freight',
    examples: 'Goods carried by road, rail, sea or air',
    icon: 'boat-outline',
    scope: 3,
    scope3Category: 4,
    isoCategory: 3,
  },
  purchased_goods: {
    label: 'Purchased goods',
    examples: 'Materials, products, services',
    icon: 'cart-outline',
    scope: 3,
    scope3Category: 1,
    isoCategory: 4,
  },
  water: {
    label: 'Water',
    examples: 'Mains water supply',
    icon: 'water-outline',
    scope: 3,
    scope3Category: 1,
    isoCategory: 4,
  },
  upstream_energy: {
    label: 'Upstream energy',
    examples: 'Fuel production, grid losses',
    icon: 'git-network-outline',
    scope: 3,
    scope3Category: 3,
    isoCategory: 4,
  },
  sold_products: {
    label: 'Sold products',
    examples: 'Customers’ use of what you sell',
    icon: 'pricetag-outline',
    scope: 3,
    scope3Category: 11,
    isoCategory: 5,
  },
} as const satisfies Record<string, CategoryDetails>

export type Category = keyof typeof CATEGORY_DETAILS
export const CATEGORIES = Object.keys(CATEGORY_DETAILS) as [Category, ...Category[]]

export function getScope(category: Category): Scope {
  return CATEGORY_DETAILS[category].scope
}

export function listCategories(scope: Scope): Category[] {
  return CATEGORIES.filter((category) => getScope(category) === scope)
}

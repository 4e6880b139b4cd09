import type { FactorTag } from '@scopebook/emissions'
import { joinName, lookUp } from '../draft'
import type { DesnzRow, Listing } from './rows'

/** Labels that are absent here are plain enough as published. */
const MATERIAL_NAMES: Record<string, string> = {
  'Average construction': 'Mixed construction materials',
  Metals: 'Construction metals',
  Soils: 'Soil',
  'Household residual waste': 'Household waste',
  'Commercial and industrial waste': 'General commercial waste',
  'Organic: food and drink waste': 'Food waste',
  'Organic: garden waste': 'Garden waste',
  'Organic: mixed food and garden waste': 'Mixed food and garden waste',
  'Compost derived from garden waste': 'Compost from garden waste',
  'Compost derived from food and garden waste': 'Compost from food and garden waste',
  'WEEE - fridges and freezers': 'Electrical waste, fridges and freezers',
  'WEEE - large': 'Electrical waste, large items',
  'WEEE - mixed': 'Electrical waste, mixed',
  'WEEE - small': 'Electrical waste, small items',
  'Electrical items - fridges and freezers': 'Fridges and freezers',
  'Electrical items - large': 'Large electrical items',
  'Electrical items - IT': 'IT equipment',
  'Electrical items - small': 'Small electrical items',
  'Batteries - Alkaline': 'Batteries, alkaline',
  'Batteries - Li ion': 'Batteries, lithium-ion',
  'Batteries - NiMh': 'Batteries, NiMH',
  'Metal: aluminium cans and foil (excl. forming)': 'Aluminium cans and foil',
  'Metal: mixed cans': 'Mixed metal cans',
  'Metal: scrap metal': 'Scrap metal',
  'Metal: steel cans': 'Steel cans',
  'Plastics: average plastics': 'Plastic, mixed',
  'Plastics: average plastic film': 'Plastic film',
  'Plastics: average plastic rigid': 'Plastic, rigid',
  'Plastics: HDPE (incl. forming)': 'Plastic, HDPE',
  'Plastics: LDPE and LLDPE (incl. forming)': 'Plastic, LDPE and LLDPE',
  'Plastics: PET (incl. forming)': 'Plastic, PET',
  'Plastics: PP (incl. forming)': 'Plastic, polypropylene (PP)',
  'Plastics: PS (incl. forming)': 'Plastic, polystyrene (PS)',
  'Plastics: PVC (incl. forming)': 'Plastic, PVC',
  'Paper and board: board': 'Cardboard',
  'Paper and board: mixed': 'Paper and cardboard',
  'Paper and board: paper': 'Paper',
}

const TREATMENTS: Record<string, string> = {
  'Re-use': 'reused',
  'Closed-loop': 'recycled',
  'Open-loop': 'recycled into other products',
  Combustion: 'incinerated',
  'Incineration with Energy Recovery': 'incinerated',
  Composting: 'composted',
  'Anaerobic digestion': 'anaerobic digestion',
  Landfill: 'landfill',
}

const ORIGINS: Record<string, string> = {
  'Primary material production': 'new',
  'Re-used': 'reused',
  'Closed-loop source': 'recycled content',
  'Open-loop source': 'recycled from other products',
}

const RANK_BY_NAME: Record<string, FactorTag> = {
  'General commercial waste, incinerated': 'primary',
  'General commercial waste, landfill': 'primary',
  'General commercial waste, recycled': 'everyday',
  'Paper and cardboard, recycled': 'everyday',
  'Plastic, mixed, recycled': 'everyday',
  'Glass, recycled': 'everyday',
  'Scrap metal, recycled': 'everyday',
  'Wood, recycled': 'everyday',
  'Food waste, composted': 'everyday',
  'Food waste, anaerobic digestion': 'everyday',
  'Electrical waste, mixed, recycled into other products': 'everyday',
  'Paper, new': 'primary',
  'Paper, recycled content': 'everyday',
  'Cardboard, new': 'everyday',
  'Plastic, mixed, new': 'everyday',
  'IT equipment, new': 'everyday',
  'Food and drink, new': 'everyday',
}

function describeMaterial(row: DesnzRow, variant: string): Omit<Listing, 'category'> {
  const name = joinName(MATERIAL_NAMES[row.level3] ?? row.level3, variant)
  const rank = RANK_BY_NAME[name]
  return { name, tags: rank ? [rank] : [] }
}

export function describeWaste(row: DesnzRow): Listing[] {
  return [{ ...describeMaterial(row, lookUp(TREATMENTS, row.columnText)), category: 'waste' }]
}

export function describePurchasedMaterial(row: DesnzRow): Listing[] {
  const origin = lookUp(ORIGINS, row.columnText)
  return [{ ...describeMaterial(row, origin), category: 'purchased_goods' }]
}

export function describeWaterSupply(): Listing[] {
  return [{ name: 'Mains water supply', category: 'water', tags: ['primary'] }]
}

export function describeWastewater(): Listing[] {
  return [{ name: 'Wastewater treatment', category: 'waste', tags: ['everyday'] }]
}

import type { FactorTag } from '@scopebook/emissions'

/** ADEME's element id, the library's name, and the rank if it is not the default. */
export type Selection = [elementId: string, name: string, rank?: FactorTag]

export const NATURAL_GAS_VOLUME_ID = '37138'

export const STATIONARY_FUELS: Selection[] = [
  ['37133', 'Natural gas, gross calorific value', 'primary'],
  ['37132', 'Natural gas, net calorific value'],
  [NATURAL_GAS_VOLUME_ID, 'Natural gas', 'everyday'],
  ['14087', 'Heating oil', 'everyday'],
  ['14085', 'Heating oil, net calorific value', 'specialist'],
  ['14100', 'Heavy fuel oil'],
  ['14098', 'Heavy fuel oil'],
  ['13560', 'LPG, propane', 'everyday'],
  ['13556', 'LPG, propane', 'everyday'],
  ['13558', 'LPG, propane, net calorific value', 'specialist'],
  ['13550', 'Butane'],
  ['13546', 'Butane'],
  ['25775', 'Diesel, B7', 'everyday'],
  ['14015', 'Diesel, off-road (GNR)', 'everyday'],
  ['25763', 'Petrol, unleaded', 'everyday'],
  ['43576', 'Biomethane from the gas grid, net calorific value'],
]

export const MOBILE_FUELS: Selection[] = [
  ['25775', 'Diesel, B7', 'primary'],
  ['34421', 'Diesel, B10'],
  ['25774', 'Diesel, B30'],
  ['14015', 'Diesel, off-road (GNR)'],
  ['25763', 'Petrol, unleaded', 'primary'],
  ['13988', 'Petrol, E10'],
  ['25766', 'Superethanol E85'],
  ['14031', 'LPG', 'everyday'],
  ['27095', 'CNG (compressed natural gas)'],
  ['34428', 'LNG (liquefied natural gas)'],
  ['14075', 'Jet fuel'],
]

export const CARS: Selection[] = [
  ['43791', 'Car, French average', 'everyday'],
  ['43788', 'Car, diesel', 'everyday'],
  ['43787', 'Car, petrol', 'everyday'],
  ['43786', 'Car, E85'],
  ['43789', 'Car, CNG'],
  ['43790', 'Car, LPG'],
  ['43775', 'Moped'],
  ['43779', 'Motorbike, up to 250 cc'],
  ['43782', 'Motorbike, over 250 cc'],
]

export const OTHER_TRAVEL: Selection[] = [
  ['28007', 'Car, electric, compact', 'everyday'],
  ['43256', 'Train, high-speed (TGV)', 'primary'],
  ['43255', 'Train, regional (TER)', 'everyday'],
  ['43272', 'Train, Intercités'],
  ['43254', 'Train, Paris region (RER, Transilien)', 'everyday'],
  ['43778', 'Metro, Paris region', 'everyday'],
  ['43785', 'Tram, Paris region'],
  ['28151', 'Metro and tram, other large cities'],
  ['28000', 'Local bus, large city', 'everyday'],
  ['27999', 'Local bus, medium-sized city'],
  ['27998', 'Local bus, small town'],
  ['43740', 'Coach (long-distance bus)'],
  ['28331', 'Electric bicycle'],
  ['28329', 'Electric scooter'],
]

export const USUAL_COMMUTE_ID = '43791'

export const FREIGHT: Selection[] = [
  ['43647', 'Truck, articulated 40–44 t, diesel', 'primary'],
  ['43643', 'Truck, articulated 34–40 t, diesel'],
  ['43651', 'Truck, articulated up to 34 t, diesel'],
  ['43644', 'Truck, articulated 34–40 t, CNG', 'specialist'],
  ['43645', 'Truck, articulated 34–40 t, LNG', 'specialist'],
  ['43722', 'Truck, rigid 3.5–7.5 t, diesel'],
  ['28030', 'Truck, rigid 3.5–7.5 t, electric'],
  ['43724', 'Truck, rigid 7.5–12 t, diesel'],
  ['43716', 'Truck, rigid 12–20 t, diesel', 'everyday'],
  ['43718', 'Truck, rigid 20–26 t, diesel'],
  ['43721', 'Truck, rigid 26–32 t, diesel'],
  ['43735', 'Van, diesel', 'everyday'],
  ['43736', 'Van, petrol'],
  ['47691', 'Freight train, average', 'everyday'],
  ['47694', 'Freight train, electric'],
  ['43731', 'Freight train, diesel'],
  ['43709', 'River barge, 650–999 dwt'],
  ['43706', 'River barge, 1,000–1,499 dwt'],
  ['43707', 'River barge, 1,500–2,999 dwt'],
]

/** The average French electricity mix, by data year. */
export const ELECTRICITY_IDS: Record<number, string> = {
  2019: '28332',
  2020: '28333',
  2021: '37091',
  2022: '42513',
  2023: '43273',
  2024: '43642',
}

/**
 * Spend ratios, by the id of their latest year. Passenger and goods transport, travel agencies,
 * trade margins and household services are left out: they do not belong under purchased goods.
 */
export const SPEND_RATIOS: Selection[] = [
  ['43395', 'Farm products'],
  ['43385', 'Fish and aquaculture products'],
  ['43440', 'Forestry products'],
  ['43410', 'Food and drink products', 'everyday'],
  ['43405', 'Textiles, clothing and leather'],
  ['43325', 'Wood products'],
  ['43370', 'Paper and cardboard'],
  ['43575', 'Printing'],
  ['43380', 'Chemicals'],
  ['43435', 'Pharmaceuticals'],
  ['43415', 'Rubber and plastic products'],
  ['43305', 'Glass, cement and other mineral products'],
  ['43430', 'Steel and other basic metals'],
  ['43425', 'Metal products'],
  ['43420', 'Computers and electronics', 'everyday'],
  ['43355', 'Machinery and equipment', 'everyday'],
  ['43300', 'Transport equipment other than motor vehicles'],
  ['43360', 'Furniture', 'everyday'],
  ['43365', 'Other manufactured goods'],
  ['43450', 'Machinery repair and installation'],
  ['43340', 'Construction work', 'everyday'],
  ['43350', 'Warehousing'],
  ['43485', 'Post and courier services'],
  ['43525', 'Catering and accommodation'],
  ['43345', 'Publishing'],
  ['43375', 'Film, TV and music'],
  ['43510', 'Telecommunications', 'everyday'],
  ['43445', 'IT services and software', 'everyday'],
  ['43530', 'Banking and financial services'],
  ['43475', 'Insurance'],
  ['43455', 'Financial and insurance brokerage'],
  ['43540', 'Property services'],
  ['43545', 'Legal, accounting and consulting services', 'everyday'],
  ['43470', 'Architecture, engineering and testing'],
  ['43495', 'Research and development'],
  ['43490', 'Advertising and market research'],
  ['43315', 'Other professional services'],
  ['43320', 'Veterinary services'],
  ['43550', 'Recruitment and temporary staff'],
  ['43465', 'Public administration'],
  ['43480', 'Education and training'],
  ['43505', 'Health services'],
  ['43460', 'Arts and entertainment'],
  ['43555', 'Sport and recreation'],
  ['43535', 'Membership organisations'],
  ['43500', 'Computer and appliance repair'],
  ['43310', 'Laundry and other personal services'],
  ['43400', 'Farm support services'],
]

import { toTokenText } from './text'

/** A name that contains the phrase on the left is also found by the words on the right. */
const SYNONYMS: Record<string, string> = {
  petrol: 'gasoline unleaded benzin essence benzyna',
  gasoline: 'petrol unleaded',
  'petrol, average biofuel blend': 'e5 e10',
  diesel: 'derv gazole hsd olej napędowy',
  'diesel, average biofuel blend': 'b7 generator',
  'diesel or heating oil': 'generator',
  'diesel, off-road': 'generator forklift',
  'gas oil (red diesel), off-road': 'forklift',
  'natural gas': 'mains boiler heating erdgas gaz naturel ziemny piped png',
  'gross calorific value': 'gcv hhv pcs',
  'net calorific value': 'ncv lhv pci',
  lpg: 'liquefied petroleum gas autogas gpl flüssiggas forklift',
  'heating oil': 'fuel boiler heizöl fioul olej opałowy',
  'heavy fuel oil': 'furnace hfo',
  coal: 'kohle charbon węgiel',
  kerosene: 'burning paraffin',
  'jet fuel': 'aviation kerosene',
  wood: 'timber biomass',
  'grid electricity': 'power mains electric strom électricité prąd off-site charging',
  ercot: 'texas',
  frcc: 'florida',
  hicc: 'hawaii',
  nyup: 'new york',
  nycw: 'new york',
  nyli: 'new york',
  'united kingdom': 'uk britain england scotland wales',
  'united states': 'us usa america',
  'district heat': 'heating network fernwärme réseau de chaleur ciepło sieciowe',
  'district cooling': 'network',
  'heat network': 'district heating',
  'cooling network': 'district',
  'well-to-tank': 'wtt upstream',
  'grid losses': 'transmission distribution t&d',
  car: 'vehicle rental hire mileage',
  'car, electric': 'ev bev battery',
  'van, electric': 'ev bev battery',
  'plug-in hybrid': 'phev plugin electric',
  van: 'vehicle',
  truck: 'lorry lorries hgv vehicle road haulage',
  motorbike: 'motorcycle scooter two-wheeler',
  bicycle: 'bike ebike cycling',
  taxi: 'cab uber rideshare',
  train: 'rail railway',
  metro: 'underground subway tube',
  bus: 'buses',
  ferry: 'ferries boat',
  ship: 'shipping sea ocean vessel',
  tanker: 'ship shipping sea ocean vessel',
  flight: 'air plane airplane aeroplane fly flying',
  // Outside the UK these factors stand for flights of every length.
  'flight outside the uk': 'international non domestic short long haul',
  economy: 'class',
  business: 'class',
  'air freight': 'cargo',
  'hotel stay': 'accommodation room night',
  homeworking: 'home office remote working work wfh telework',
  'general commercial waste': 'mixed residual rubbish trash garbage refuse industrial',
  'general waste': 'mixed residual rubbish trash garbage refuse msw',
  'electrical waste': 'weee e-waste ewaste electronic',
  'food waste': 'organic',
  recycled: 'recycling',
  incinerated: 'incineration combustion energy recovery',
  composted: 'composting',
  wastewater: 'waste water sewage sewer effluent',
  'mains water': 'tap drinking',
  'it equipment': 'computer laptop server',
  'computers and electronics': 'laptop',
  batteries: 'battery',
  aluminium: 'aluminum',
  tyres: 'tires',
  cardboard: 'board carton packaging',
  plasterboard: 'drywall',
  'r-744': 'fire extinguisher',
  'r-227ea': 'fire extinguisher suppression',
  sulphur: 'sulfur',
  'sulphur hexafluoride': 'switchgear',
}

/** Phrases that are replaced in a query, because their single words mean something else. */
const QUERY_ALIASES: Record<string, string> = {
  'chilled water': 'cooling',
  'air conditioning': 'refrigerant',
  aircon: 'refrigerant',
  'f-gas': 'refrigerant',
  // A green tariff is grid electricity with a market instrument, never a factor of 0.
  'green electricity': 'electricity',
  'green power': 'electricity',
  'renewable electricity': 'electricity',
  ökostrom: 'electricity',
}

const STOP_WORDS = ['a', 'and', 'by', 'for', 'from', 'in', 'of', 'the', 'to']

const SYNONYM_TEXTS = Object.entries(SYNONYMS).map(([phrase, synonyms]) => ({
  phraseText: toTokenText(phrase),
  synonymText: toTokenText(synonyms),
}))

/** Appends the synonyms of every phrase in `nameText`, which comes from `toTokenText`. */
export function addSynonyms(nameText: string): string {
  return SYNONYM_TEXTS.reduce(
    (text, { phraseText, synonymText }) =>
      nameText.includes(phraseText) ? text + synonymText : text,
    nameText,
  )
}

/** Drops stop words, except a final one, which may be the start of a longer word or a suffix. */
export function tokenizeQuery(query: string): string[] {
  const queryText = Object.entries(QUERY_ALIASES).reduce(
    (text, [phrase, alias]) => text.replace(toTokenText(phrase), toTokenText(alias)),
    toTokenText(query),
  )
  return queryText
    .split(' ')
    .filter(Boolean)
    .filter((token, index, tokens) => index === tokens.length - 1 || !STOP_WORDS.includes(token))
}

/** Input limits, enforced by the app's forms and by the server's schemas. */
export const LIMITS = {
  nameLength: 80,
  factorNameLength: 120,
  sourceLength: 300,
  noteLength: 500,
  commentLength: 2000,
  disclosureLength: 4000,
  minBaseYear: 1990,
  minFactorYear: 1990,
  maxFactorYear: 2100,
  baseYearCo2eKg: 1e13,
  minPasswordLength: 12,
  maxPasswordLength: 200,
  /** Of any non-zero amount. Keeps every product and ratio of amounts finite and non-zero. */
  minPositiveAmount: 1e-30,
  quantity: 1e9,
  kgPerUnit: 1e6,
  areaM2: 1e8,
  photoCount: 5,
  photoBytes: 2_000_000,
  importBytes: 10_000_000,
  importRowCount: 50_000,
} as const

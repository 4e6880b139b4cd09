export const KG_PER_POUND = 0.45359237
export const TONNES_PER_SHORT_TON = 0.90718474
export const KM_PER_MILE = 1.609344
export const THERMS_PER_MMBTU = 10

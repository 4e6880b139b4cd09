import type { Permissions } from '@scopebook/emissions'

/** The signed-in company member on whose behalf a service acts. */
export interface Actor {
  userId: string
  companyId: string
  permissions: Permissions
}

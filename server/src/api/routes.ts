import { auditRouter } from '../features/audit/audit-router'
import { authRoutes } from '../features/auth/auth-routes'
import { checkRouter } from '../features/checks/check-router'
import { dashboardRouter } from '../features/dashboard/dashboard-router'
import { disclosuresRouter } from '../features/disclosures/disclosure-router'
import { deletionRequestRouter } from '../features/deletion-requests/deletion-request-router'
import { entryRouter } from '../features/entries/entry-router'
import { exportRoute } from '../features/exports/export-routes'
import { facilityRouter } from '../features/facilities/facility-router'
import { factorRouter, gwpSetRouter } from '../features/factors/factor-router'
import { healthRoute } from '../features/health/health-routes'
import { importRouter } from '../features/imports/import-router'
import { importRoutes } from '../features/imports/import-routes'
import { mediaRoutes } from '../features/media/media-routes'
import { memberRouter } from '../features/members/member-router'
import { periodRouter } from '../features/periods/period-router'
import { reportRouter } from '../features/reports/report-router'
import { reportPdfRoute } from '../features/reports/report-routes'
import { targetRouter } from '../features/targets/target-router'
import { userRouter } from '../features/users/user-router'
import type { HttpRoute } from './http-route'
import { createRouter } from './trpc'

export const appRouter = createRouter({
  audit: auditRouter,
  check: checkRouter,
  dashboard: dashboardRouter,
  disclosures: disclosuresRouter,
  deletionRequest: deletionRequestRouter,
  entry: entryRouter,
  facility: facilityRouter,
  factor: factorRouter,
  gwpSet: gwpSetRouter,
  import: importRouter,
  member: memberRouter,
  period: periodRouter,
  report: reportRouter,
  target: targetRouter,
  user: userRouter,
})

export const httpRoutes: HttpRoute[] = [
  healthRoute,
  ...authRoutes,
  exportRoute,
  ...importRoutes,
  ...mediaRoutes,
  reportPdfRoute,
]

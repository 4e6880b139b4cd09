export { ReopenScreen as default } from '@/features/reports/decision-screens'

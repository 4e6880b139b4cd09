export { RejectScreen as default } from '@/features/reports/decision-screens'

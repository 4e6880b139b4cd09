export { ApproveScreen as default } from '@/features/reports/decision-screens'

export { SubmitScreen as default } from '@/features/reports/submit-screen'

export { NewPeriodScreen as default } from '@/features/periods/period-screen'

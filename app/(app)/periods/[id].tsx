export { PeriodScreen as default } from '@/features/periods/period-screen'

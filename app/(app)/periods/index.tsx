export { PeriodsScreen as default } from '@/features/periods/periods-screen'

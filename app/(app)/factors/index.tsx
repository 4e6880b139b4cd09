export { FactorsScreen as default } from '@/features/factors/factors-screen'

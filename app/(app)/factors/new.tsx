export { FactorFormScreen as default } from '@/features/factors/factor-form-screen'

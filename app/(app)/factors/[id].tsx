export { FactorDetailScreen as default } from '@/features/factors/factor-detail-screen'

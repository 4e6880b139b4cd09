export { FacilityDetailScreen as default } from '@/features/facilities/facility-detail-screen'

export { FacilitiesScreen as default } from '@/features/facilities/facilities-screen'

export { NewFacilityScreen as default } from '@/features/facilities/facility-form-screen'

export { EditFacilityScreen as default } from '@/features/facilities/facility-form-screen'

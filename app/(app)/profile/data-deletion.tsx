export { DataDeletionScreen as default } from '@/features/profile/data-deletion-screen'

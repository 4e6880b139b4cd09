export { ImportDetailScreen as default } from '@/features/import/import-detail-screen'

export { DataSourcesScreen as default } from '@/features/profile/data-sources-screen'

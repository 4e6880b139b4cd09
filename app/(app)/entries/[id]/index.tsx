export { EntryDetailScreen as default } from '@/features/entries/entry-detail-screen'

export { NewEntryScreen as default } from '@/features/wizard/new-entry-screen'

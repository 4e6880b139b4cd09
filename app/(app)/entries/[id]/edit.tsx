export { EditEntryScreen as default } from '@/features/wizard/edit-entry-screen'

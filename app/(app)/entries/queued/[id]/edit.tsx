export { EditQueuedEntryScreen as default } from '@/features/wizard/edit-queued-entry-screen'

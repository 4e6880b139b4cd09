export { QueuedEntryScreen as default } from '@/features/entries/queued-entry-screen'

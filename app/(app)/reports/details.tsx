export { DisclosuresScreen as default } from '@/features/reports/disclosures-screen'

export { ChecksScreen as default } from '@/features/checks/checks-screen'

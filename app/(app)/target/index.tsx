export { TargetScreen as default } from '@/features/target/target-screen'

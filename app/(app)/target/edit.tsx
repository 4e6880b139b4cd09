export { TargetFormScreen as default } from '@/features/target/target-form-screen'

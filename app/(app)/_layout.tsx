export { MemberLayout as default } from '@/features/shell/member-layout'

// A deep link opens above the tabs, so that going back stays in the app.
export const unstable_settings = { anchor: '(tabs)' }

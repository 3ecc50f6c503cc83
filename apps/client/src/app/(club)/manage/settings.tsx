export { SettingsScreen as default } from '@/features/club/settings-screen';

export { ManageAnnouncementsScreen as default } from '@/features/announcements/manage-announcements-screen';

export { AnnouncementsScreen as default } from '@/features/announcements/announcement-screens';

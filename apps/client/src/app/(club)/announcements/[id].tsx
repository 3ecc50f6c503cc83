export { AnnouncementScreen as default } from '@/features/announcements/announcement-screens';

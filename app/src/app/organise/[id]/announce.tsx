export { AnnouncementScreen as default } from '../../../features/outreach/announcement-screen';

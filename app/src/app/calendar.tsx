export { CalendarScreen as default } from '../features/outreach/calendar-screen';

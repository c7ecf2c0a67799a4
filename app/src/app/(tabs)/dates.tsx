export { DatesScreen as default } from '../../features/dates/dates-screen';

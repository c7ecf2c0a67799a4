export { RosterScreen as default } from '../../../features/roster/roster-screen';

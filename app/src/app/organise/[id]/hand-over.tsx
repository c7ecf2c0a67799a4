export { HandOverScreen as default } from '../../../features/roster/hand-over-screen';

export { SetupScreen as default } from '../../features/community/setup-screen';

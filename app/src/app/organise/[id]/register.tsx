export { RegisterScreen as default } from '../../../features/roster/register-screen';

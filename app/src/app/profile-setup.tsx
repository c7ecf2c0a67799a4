export { ProfileSetupScreen as default } from '../features/profile/profile-setup-screen';

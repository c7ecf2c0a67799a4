export { OrganiseScreen as default } from '../../features/posting/organise-screen';

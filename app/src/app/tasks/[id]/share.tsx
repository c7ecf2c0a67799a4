export { ShareScreen as default } from '../../../features/outreach/share-screen';

export { UnsubscribeScreen as default } from '../features/outreach/unsubscribe-screen';

export { HelpRequestScreen as default } from '../../../features/outreach/help-request-screen';

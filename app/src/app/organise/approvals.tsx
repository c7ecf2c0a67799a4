export { ApprovalsScreen as default } from '../../features/roster/approvals-screen';

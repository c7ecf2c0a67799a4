export { AuditScreen as default } from '../../features/safeguarding/audit/audit-screen';

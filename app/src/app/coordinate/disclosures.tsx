export { DisclosuresScreen as default } from '../../features/safeguarding/audit/disclosures-screen';

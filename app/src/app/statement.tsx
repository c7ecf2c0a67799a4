export { StatementScreen as default } from '../features/reports/statement-screen';

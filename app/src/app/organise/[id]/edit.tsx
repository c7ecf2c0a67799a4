export { EditTaskScreen as default } from '../../../features/posting/lazy-screens';

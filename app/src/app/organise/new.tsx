export { NewTaskScreen as default } from '../../features/posting/lazy-screens';

export { CancelTaskScreen as default } from '../../../features/posting/lazy-screens';

export { RepeatTaskScreen as default } from '../../../features/posting/lazy-screens';

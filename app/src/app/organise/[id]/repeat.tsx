export { RepeatTaskScreen as default } from '../../../features/posting/repeat/repeat-task-screen';

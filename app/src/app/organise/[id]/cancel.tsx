export { CancelTaskScreen as default } from '../../../features/posting/cancel-task-screen';

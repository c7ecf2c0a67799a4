export { NewTaskScreen as default } from '../../features/posting/new-task-screen';

export { EditTaskScreen as default } from '../../../features/posting/edit-task-screen';

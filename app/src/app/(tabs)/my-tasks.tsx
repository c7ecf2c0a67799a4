export { MyTasksScreen as default } from '../../features/my-tasks/my-tasks-screen';

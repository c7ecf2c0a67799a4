// The entry point of the chunk that `lazy-screens` imports.
export { CancelTaskScreen } from './cancel-task-screen';
export { EditTaskScreen } from './edit-task-screen';
export { NewTaskScreen } from './new-task-screen';
export { RepeatTaskScreen } from './repeat/repeat-task-screen';

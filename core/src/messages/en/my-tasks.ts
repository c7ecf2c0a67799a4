export const myTasks = {};

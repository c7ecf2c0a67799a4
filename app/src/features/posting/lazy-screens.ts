// Metro moves a module that two routes share into the web app's first load. These routes share the form
// and its libraries, so they import one chunk instead.
import { lazy } from 'react';

const importScreens = () => import('./screens');

export const NewTaskScreen = lazy(async () => ({ default: (await importScreens()).NewTaskScreen }));
export const EditTaskScreen = lazy(async () => ({ default: (await importScreens()).EditTaskScreen }));
export const CancelTaskScreen = lazy(async () => ({ default: (await importScreens()).CancelTaskScreen }));
export const RepeatTaskScreen = lazy(async () => ({ default: (await importScreens()).RepeatTaskScreen }));

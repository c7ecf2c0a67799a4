// Metro omits from this chunk whatever the first load already contains.
export const allRoutes = require.context('../src/app', true, /\.tsx$/);

export { DayPicker } from '../src/device/browser/pickers/day-picker';
export { TimePicker } from '../src/device/browser/pickers/time-picker';

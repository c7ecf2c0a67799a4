// Everything that sign-in does not need, apart from MapLibre. It is a single chunk because Expo moves any
// module that two chunks share, such as zod, into the first load.
export { DayPicker } from '../src/device/browser/pickers/day-picker';
export { TimePicker } from '../src/device/browser/pickers/time-picker';
export * from '../src/shell/screens';

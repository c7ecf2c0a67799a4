// Metro omits from this chunk whatever the first load already contains.
export const allRoutes = require.context('../src/app', true, /\.tsx$/);

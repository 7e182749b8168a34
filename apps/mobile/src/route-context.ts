/** The route modules. `require.context` exists only in Metro. */
export const routeContext = require.context('./app', true, /\.tsx$/);

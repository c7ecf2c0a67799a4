/** The path prefixes of https links that open the installed phone app. Any other link opens the browser. */
export const APP_LINK_PREFIXES = ['/tasks', '/my-tasks', '/dates', '/inbox', '/organise', '/coordinate'];

const SERVES_WEB_APP = new Set(['demo', 'serve'])
const NEEDS_NO_EXPORT = /^(-h|--help|--check|--web(=.*)?)$/

/** Whether a command line serves the web app, and does not say itself where that is. */
export function needsWebApp([command = '', ...options]: string[]): boolean {
  return SERVES_WEB_APP.has(command) && !options.some((arg) => NEEDS_NO_EXPORT.test(arg))
}

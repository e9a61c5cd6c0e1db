import { basename, delimiter } from 'node:path'

const SET_BY_NPM = /^(npm_.*|INIT_CWD|NODE|COLOR)$/
/** npm puts every `node_modules/.bin` above the package, then this folder, ahead of the user's PATH. */
const LAST_FOLDER_ADDED_BY_NPM = 'node-gyp-bin'

/**
 * Returns the environment without what `npm run bridge` added. Otherwise Farperch's own tools would
 * shadow the user's, and its `.npmrc` would apply in their projects.
 */
export function readTerminalEnvironment(environment = process.env): NodeJS.ProcessEnv {
  if (!environment.npm_lifecycle_event) return environment

  const variables = Object.entries(environment).filter(([name]) => !SET_BY_NPM.test(name))
  const folders = environment.PATH?.split(delimiter) ?? []
  const lastAdded = folders.findLastIndex((folder) => basename(folder) === LAST_FOLDER_ADDED_BY_NPM)

  return { ...Object.fromEntries(variables), PATH: folders.slice(lastAdded + 1).join(delimiter) }
}

export { cleanUpTest as default } from '../support/afterTest'

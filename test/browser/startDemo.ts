import { afterTest } from '../support/afterTest'
import { startNpmScript } from '../support/npmScript'
import { makeTempFolder } from '../support/tempFolder'

/** Set PREVIEW_ADDRESS to use a demo that is running already. The tests make it start over. */
export default async function startDemo(): Promise<void> {
  if (process.env.PREVIEW_ADDRESS) return

  const env = { ...process.env, NODE_ENV: 'development', FARPERCH_DEMO_FOLDER: makeTempFolder() }
  const demo = startNpmScript('dev', [], { env })
  afterTest(demo.interrupt)
  process.env.PREVIEW_ADDRESS = await demo.printed(/ready at (\S+)\n/)
}

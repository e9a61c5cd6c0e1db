// Uses the app against a demo Mac, and keeps all that the two stored, under this release's number.
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import type { OpenMac } from '@farperch/mobile/src/services/openMac'

import { version } from '../../package.json'
import { afterTest, cleanUpTest } from '../../test/support/afterTest'
import { chatOn } from '../../test/support/chatApp'
import { openNodeSocket } from '../../test/support/nodeSocket'
import { startApp } from '../../test/support/testApp'
import { driveComposer, makePhoto } from '../../test/support/testComposer'
import { createTestPhone } from '../../test/support/testPhone'
import { until } from '../../test/support/until'
import { startDemoMac } from '../mac/demoMac'

const HOME_FOLDER = '/tmp/demo-mac'
const OUTPUT = join(__dirname, version)

async function failABuild({ projects, builds }: OpenMac): Promise<void> {
  const tides = await until(() =>
    projects.store.getState().projects.find(({ name }) => name === 'Tides'),
  )
  await builds.startRemembered(tides.path, 'build')
  await until(() => builds.store.getState().runs[0]?.status === 'failed')
}

async function allowUntilComplete(mac: OpenMac): Promise<void> {
  await until(async () => {
    const turn = chatOn(mac).lastTurn()
    const last = turn?.reply.parts.at(-1)
    if (turn && last?.kind === 'approval') {
      await mac.chat.turns.approve(turn.id, last.requestId, 'yes')
    }

    return turn?.reply.status === 'complete'
  })
}

async function record(): Promise<void> {
  mkdirSync(OUTPUT)
  afterTest(() => rmSync(HOME_FOLDER, { recursive: true }))
  const { bridge } = await startDemoMac(HOME_FOLDER, 'Studio Mac', 0)
  const phone = await createTestPhone(openNodeSocket)
  const { app, mac, pair } = await startApp(phone)
  await pair(bridge.invite().pairingString)

  const composer = driveComposer(mac(), phone)
  app.settings.change({ screenQuality: 'high' })
  await failABuild(mac())
  await chatOn(mac()).send('Fix the build')
  await allowUntilComplete(mac())

  await composer.type('What is this?')
  await composer.attach(makePhoto('chart.jpg'))
  await composer.send()
  await composer.type('Half a thought, café 🌊')

  // The phone is put away before the last reply, which only the bridge will have.
  await chatOn(mac()).reply('streaming')
  await app.close()
  writeFileSync(join(OUTPUT, 'farperch.sqlite'), phone.sqlite.export())
  writeFileSync(
    join(OUTPUT, 'shelf.json'),
    JSON.stringify(Object.fromEntries(phone.shelf), null, 2),
  )

  await chatOn((await startApp(phone)).mac()).reply('complete')
  await bridge.close()
  cpSync(join(HOME_FOLDER, '.farperch'), join(OUTPUT, 'bridge'), { recursive: true })
}

void record().finally(cleanUpTest)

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
const TIDES = join(HOME_FOLDER, 'Developer/Tides')
const OUTPUT = join(__dirname, version)

async function runScriptAndFailBuild({ builds }: OpenMac): Promise<void> {
  const hasEnded = (status: string) => builds.store.getState().runs[0]?.status === status

  await builds.scripts.startTyped(TIDES, 'echo calm')
  await until(() => hasEnded('succeeded'))
  await builds.startRemembered(TIDES, 'build')
  await until(() => hasEnded('failed'))
}

async function discardChanges({ changes, git }: OpenMac): Promise<void> {
  const { repository } = await changes.fetchStatus(TIDES)
  await git.discard(TIDES, repository?.files ?? [])
}

async function pauseQueuedMessage(mac: OpenMac): Promise<void> {
  const hasStatus = (status: string) =>
    mac.chat.queue.store.getState().messages[0]?.status === status

  await chatOn(mac).send('long')
  await chatOn(mac).reply('streaming')
  await chatOn(mac).send('Then add a test')
  await until(() => hasStatus('waiting'))
  await chatOn(mac).stop()
  await until(() => hasStatus('paused') && chatOn(mac).lastTurn()?.reply.isSettled)
}

async function draftCommentAndCommit({ review, commits }: OpenMac): Promise<void> {
  const anchor = { path: join(TIDES, 'README.md'), line: 1, isRemoved: false, code: '# Tides' }
  const id = review.begin(TIDES, anchor)

  await review.write({ ...anchor, id, projectPath: TIDES, text: '' }, 'Name the port')
  commits.writeMessage(TIDES, 'Fix the build')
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
  await until(() => mac().projects.store.getState().projects.length > 0)
  await discardChanges(mac())
  await pauseQueuedMessage(mac())

  await mac().sessions.startNew({ projectPath: TIDES })
  await runScriptAndFailBuild(mac())
  await chatOn(mac()).send('Fix the build')
  await allowUntilComplete(mac())
  await draftCommentAndCommit(mac())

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
    JSON.stringify(Object.fromEntries(phone.storage), null, 2),
  )

  await chatOn((await startApp(phone)).mac()).reply('complete')
  await bridge.close()
  cpSync(join(HOME_FOLDER, '.farperch'), join(OUTPUT, 'bridge'), { recursive: true })
}

void record().finally(cleanUpTest)

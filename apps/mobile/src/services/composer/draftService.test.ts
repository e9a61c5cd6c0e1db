import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { refuseWrites } from '../../../../../test/support/fullDisk'
import { startApp } from '../../../../../test/support/testApp'
import { makePhoto, startComposer } from '../../../../../test/support/testComposer'
import { until } from '../../../../../test/support/until'

const OTHER_PROJECT = '/Users/dev/Developer/Logbook'
const README = `${TIDES.path}/README.md`

async function startWithSecondDraft() {
  const composer = await startComposer()
  await composer.type('first')
  await composer.send()
  await composer.type('second')
  await composer.attach(makePhoto('chart.jpg'))
  return composer
}

test('a draft and its images survive a relaunch', async () => {
  const { app, phone, session, draft } = await startWithSecondDraft()
  await app.close()

  const { mac } = await startApp(phone)

  expect(mac().composer.drafts.read(session().id)).toEqual({ ...draft(), text: 'second' })
})

test('a new chat with only a draft is still there after a visit to another', async () => {
  const { mac, session, type, draft } = await startComposer()
  const { id } = session()
  await type('half a thought')

  await mac.sessions.startNew()
  await mac.sessions.open(id)

  expect(draft().text).toBe('half a thought')
})

test('a draft stays with its project when the user opens another', async () => {
  const { mac, session, type } = await startComposer()
  await type('sort the tides')

  mac.projects.store.setState({ projects: [{ ...TIDES, path: OTHER_PROJECT }, TIDES] })

  expect(mac.sessions.projectPathOf(session())).toBe(TIDES.path)
})

test('asking about a file adds to the draft of a new chat in that project', async () => {
  const { mac, type, draft } = await startComposer()
  await type('Why is this slow?')

  await mac.composer.drafts.addToProject(TIDES.path, 'In main.swift: ')

  expect(draft().text).toBe('Why is this slow?\n\nIn main.swift: ')
})

test('what is typed while a prompt is being saved stays in the draft', async () => {
  const { mac, session, type, draft } = await startComposer()
  await type('Run the tests.')

  await mac.composer.drafts.submit(session().id, () => type('Run the tests.Then'))

  expect(draft().text).toBe('Then')
})

describe('a prompt that goes back to the draft', () => {
  async function startWithSentImage() {
    const composer = await startComposer()
    await composer.mac.composer.drafts.addMention(composer.session().id, 'see @README.md', README)
    await composer.attach(makePhoto('sent.jpg'))
    const prompt = composer.draft()
    await composer.send()
    return { ...composer, prompt }
  }

  test('joins what is already typed and attached', async () => {
    const { mac, session, type, attach, draft, prompt } = await startWithSentImage()
    await type('and this')
    await attach(makePhoto('typed.jpg'))

    await mac.composer.drafts.restore(session().id, prompt)

    expect(draft()).toMatchObject({ text: 'see @README.md\n\nand this', filePaths: [README] })
    expect(draft().images).toHaveLength(2)
  })

  test('keeps its image when the draft’s copy is removed', async () => {
    const { mac, session, draft, prompt, listFiles } = await startWithSentImage()
    await mac.composer.drafts.restore(session().id, prompt)

    await mac.composer.draftImages.remove(session().id, draft().images[0])

    expect(listFiles()).toEqual([`files/${prompt.images[0].path}`])
  })
})

describe('another project, after the first prompt,', () => {
  test('moves the draft to a new session', async () => {
    const { mac, session } = await startWithSecondDraft()

    await mac.composer.drafts.switchTo({ projectPath: OTHER_PROJECT })

    expect(session()).toMatchObject({ projectPath: OTHER_PROJECT, isEmpty: true })
    expect(mac.composer.draftStore.getState()).toEqual({
      [session().id]: expect.objectContaining({ text: 'second' }),
    })
  })

  test('moves the draft’s image into the new session’s folder', async () => {
    const { mac, session, draft, listFiles } = await startWithSecondDraft()

    await mac.composer.drafts.switchTo({ projectPath: OTHER_PROJECT })

    expect(listFiles()).toEqual([`files/${mac.macId}/${session().id}/${draft().images[0].id}.jpg`])
  })

  test('leaves the draft its image when the move cannot be saved', async () => {
    const { mac, phone, listFiles } = await startWithSecondDraft()
    const [imageFile] = listFiles()
    refuseWrites(phone, 'INSERT ON drafts')

    await expect(mac.composer.drafts.switchTo({ projectPath: OTHER_PROJECT })).rejects.toThrow(
      'storage',
    )

    expect(listFiles()).toContain(imageFile)
  })
})

test('a send with no connection keeps the draft', async () => {
  const { mac, type, send, draft } = await startComposer()
  await type('keep me')
  mac.connection.close()
  await until(() => !mac.connection.isConnected())

  await expect(send()).rejects.toThrow('offline')

  expect(draft().text).toBe('keep me')
})

test('a file whose mention was deleted is not sent', async () => {
  const { mac, bridge, session, type, send } = await startComposer()
  await mac.composer.drafts.addMention(session().id, 'read @README.md ', README)
  await type('read something else')

  await send()

  expect(await until(() => bridge.received('agent.send')[0])).toMatchObject({ filePaths: [] })
})

test('a mention means the new project’s file after a project change', async () => {
  const { mac, bridge, session, send } = await startComposer()
  await mac.composer.drafts.addMention(session().id, 'read @README.md ', README)
  await mac.composer.drafts.switchTo({ projectPath: OTHER_PROJECT })

  await send()

  expect(await until(() => bridge.received('agent.send')[0])).toMatchObject({
    filePaths: [`${OTHER_PROJECT}/README.md`],
  })
})

test('a prompt of 20,000 emoji reaches the bridge', async () => {
  const { bridge, type, send } = await startComposer()
  const text = '🌊'.repeat(20_000)
  await type(text)

  await send()

  expect(await until(() => bridge.received('agent.send')[0])).toMatchObject({ text })
})

import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'

import sharp from 'sharp'

import { makeTempFolder } from '../../../../test/support/tempFolder'
import { startWireChat } from '../../../../test/support/wireChat'

const drawPng = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'blue' } })
    .png()
    .toBuffer()
const asImage = (png) => ({ type: 'image', mimeType: 'image/png', data: png.toString('base64') })
const fromAgent = (content) => ({ update: { sessionUpdate: 'agent_message_chunk', content } })

function fromTool(content, sessionUpdate = 'tool_call') {
  return {
    update: {
      sessionUpdate,
      toolCallId: 'tool',
      title: 'Look',
      content: [{ type: 'content', content }],
    },
  }
}

async function startChat() {
  const chat = await startWireChat()
  const read = (params) =>
    chat.phone.call('agent.image', { sessionId: chat.sessionId, imageId: '../one', ...params })
  const play = async (...steps) => (await chat.ask(JSON.stringify(steps))).chunks()
  return { ...chat, read, play }
}

const imagesIn = (chunks) => chunks.filter(({ kind }) => kind === 'image')

test.each([
  ['the agent', fromAgent],
  ['a tool', fromTool],
])('an image from %s is scaled, and the turn holds only a reference', async (_name, send) => {
  const { play, read } = await startChat()

  const chunks = await play(send(asImage(await drawPng(4096, 64))))

  expect(JSON.stringify(chunks)).not.toMatch(/iVBOR|\[image\]/)
  expect(await read({ imageId: imagesIn(chunks)[0].imageId })).toMatchObject({
    format: 'jpeg',
    width: 2048,
    height: 32,
  })
})

test('an image that a tool’s update repeats shows once', async () => {
  const { play } = await startChat()
  const image = asImage(await drawPng(8, 8))

  expect(imagesIn(await play(fromTool(image), fromTool(image, 'tool_call_update')))).toHaveLength(1)
})

test('a tool’s link to an image file shows that image', async () => {
  const { mac, play, read } = await startChat()
  const path = join(mac.root, 'my shot.png')
  writeFileSync(path, await drawPng(30, 20))

  const [chunk] = imagesIn(
    await play(fromTool({ type: 'resource_link', name: 'shot', uri: pathToFileURL(path) })),
  )

  expect(await read({ imageId: chunk.imageId })).toMatchObject({ width: 30, height: 20 })
})

test('a named image stays as it was when its file is written again', async () => {
  const { mac, read } = await startChat()
  const path = join(mac.root, 'shot.png')
  writeFileSync(path, await drawPng(30, 20))
  await read({ path })

  writeFileSync(path, await drawPng(50, 20))

  expect(await read({ path })).toMatchObject({ width: 30 })
  expect(await read({ path, imageId: 'two' })).toMatchObject({ width: 50 })
})

test('an image outside the roots is refused', async () => {
  const { read } = await startChat()
  const path = join(makeTempFolder(), 'shot.png')
  writeFileSync(path, await drawPng(8, 8))

  await expect(read({ path })).rejects.toMatchObject({ code: 'forbidden' })
})

test('an SVG with a PNG’s name is refused', async () => {
  const { mac, read } = await startChat()
  const path = join(mac.root, 'shot.png')
  writeFileSync(path, '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')

  await expect(read({ path })).rejects.toMatchObject({ code: 'not_text' })
})

test('an image is deleted with its session', async () => {
  const { phone, sessionId, play, read } = await startChat()
  const [{ imageId }] = imagesIn(await play(fromAgent(asImage(await drawPng(8, 8)))))
  await read({ imageId })

  await phone.call('agent.forget', { sessionId })

  await expect(read({ imageId })).rejects.toMatchObject({ code: 'not_found' })
})

import { SPOKEN_SENTENCE } from '../../dev/phone/standInDictation'
import { until } from '../support/until'
import { openPairedPreview, PHONE } from './preview'

async function openPreviewWithImage() {
  const preview = await openPairedPreview()
  await preview.tap('Attach image')
  await preview.tap('Photo library')
  await preview.control('Attached image 1').waitFor()
  return preview
}

/** The preview copies its database into IndexedDB a moment after each write. */
function readSavedDatabase(page) {
  return page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
    const storage = await resultOf(indexedDB.open('keyval-store'))
    const bytes = await resultOf(
      storage.transaction('keyval').objectStore('keyval').get('database'),
    )
    return new TextDecoder().decode(bytes)
  })
}

async function spreadTwoFingers({ devtools }) {
  const touch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints })
  const fingers = (reach) =>
    [-reach, reach].map((offset, id) => ({ id, x: PHONE.width / 2 + offset, y: 450 }))

  await touch('touchStart', fingers(20))
  for (let reach = 30; reach <= 150; reach += 10) await touch('touchMove', fingers(reach))
  await touch('touchEnd', [])
}

test('a draft and its image survive a reload', async () => {
  const { page, control } = await openPreviewWithImage()
  await control('Message', 'textbox').fill('Why is this chart wrong?')
  await until(async () => (await readSavedDatabase(page)).includes('chart wrong'))

  await page.reload()

  await control('Attached image 1').waitFor()
  expect(await control('Message', 'textbox').inputValue()).toBe('Why is this chart wrong?')
})

test('dictation fills the draft', async () => {
  const { tap, control } = await openPairedPreview()

  await tap('Dictate')
  await until(() => control('Message', 'textbox').inputValue())

  await control('Dictate').waitFor()
  expect(await control('Message', 'textbox').inputValue()).toBe(SPOKEN_SENTENCE)
})

test('a pinch zooms an image that is open full screen', async () => {
  const preview = await openPreviewWithImage()
  const image = preview.page.getByLabel('Image, full screen')
  await preview.tap('Attached image 1')
  await image.waitFor()

  await spreadTwoFingers(preview)

  const isZoomed = async () => (await image.boundingBox()).width > 1.5 * PHONE.width
  expect(await until(isZoomed)).toBe(true)
})

import { openPairedPreview, withHumanTap } from './preview'

/** Ends at the Mac Switcher, with Travel MacBook in use. */
async function pairBothMacs() {
  const preview = await openPairedPreview()
  await preview.tap('Studio Mac, connected · LAN')
  await preview.tap('Add a Mac')
  await preview.tap(/^Travel MacBook/)
  await preview.tap('Codes match')
  await preview.tap('Travel MacBook, connected · LAN')
  return preview
}

async function swipeLeft({ control, devtools }, name) {
  const { x, y, width, height } = await control(name).boundingBox()

  await devtools.send('Input.synthesizeScrollGesture', {
    gestureSourceType: 'touch',
    x: x + width * 0.9,
    y: y + height / 2,
    xDistance: -width / 2,
  })
}

test('two demo Macs can be paired and switched between', async () => {
  const { tap, control } = await pairBothMacs()

  await tap(/^Studio Mac, nearby/)

  expect(await control('Studio Mac, connected · LAN').isEnabled()).toBe(true)
})

test('a swipe unpairs the Mac in use, and the other takes its place', async () => {
  const preview = await pairBothMacs()
  await swipeLeft(preview, /^Travel MacBook, connected · LAN, /)

  await withHumanTap(
    preview.page.getByRole('button', { name: 'Unpair', exact: true }).first(),
  ).tap()
  await preview.tap('Unpair this Mac')

  expect(await preview.control('Studio Mac, connected · LAN').isEnabled()).toBe(true)
})

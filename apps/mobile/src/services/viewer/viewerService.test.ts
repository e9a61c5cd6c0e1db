import { startApp, startPairedApp } from '../../../../../test/support/testApp'

test('turning wrapping off outlasts a relaunch', async () => {
  const { app, mac, phone } = await startPairedApp()
  mac.viewer.toggleWrap()
  await app.close()

  const relaunched = await startApp(phone)

  expect(relaunched.mac().viewerStore.getState().wrapsLines).toBe(false)
})

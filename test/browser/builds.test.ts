import { until } from '../support/until'
import { openPairedPreview, PHONE, PHONE_ON_ITS_SIDE, type Preview } from './preview'

async function startBuild(project: string, button: string) {
  const preview = await openPairedPreview()
  await preview.tap('Projects', 'tab')
  await preview.tap(new RegExp(`^${project}`))
  await preview.control(`Scheme: ${project}`).waitFor()
  await preview.tap(button)
  return preview
}

function untilInLog({ page, control }: Preview, name: RegExp) {
  return until(async () => {
    const log = await page.getByTestId('build-log').boundingBox()
    const { y } = await control(name).boundingBox()
    return y > log.y && y < log.y + log.height
  })
}

/** The number of the generated file whose line is in the middle of the log. */
async function readChartInView({ page }: Preview): Promise<number> {
  const number = await page.waitForFunction(() => {
    const row = document.elementFromPoint(innerWidth / 2, innerHeight / 2)
    return /^SwiftCompile Chart(\d+)\.swift$/.exec(row?.textContent ?? '')?.[1]
  })
  return Number(await number.jsonValue())
}

/** Gives the chart that was in view, before the log grew by ten more screens. */
async function scrollUpWhileLogGrows() {
  const preview = await startBuild('Logbook', 'Build')
  const { page, read, control } = preview
  const log = page.getByTestId('build-log')
  const readHeight = () => log.evaluate(({ scrollHeight }) => scrollHeight)
  await read(/Chart\d{3,}\.swift/)

  await log.hover()
  await page.mouse.wheel(0, -100_000)
  await control('Jump to the end').waitFor()
  const chart = await readChartInView(preview)
  const height = await readHeight()

  await until(async () => (await readHeight()) > height + 10 * PHONE.height)
  return { preview, chart }
}

test('a failed build passes after Fix with agent', async () => {
  const { tap, read } = await startBuild('Tides', 'Build')

  await tap('Fix with agent')
  await tap('Send')
  await tap('Allow once')
  await read('forecast')
  await tap('Allow once')
  await read('The next build should pass.')
  await tap('Projects', 'tab')
  await tap('Run')

  expect(await read('is running on')).toBe('Tides.app is running on iPhone 17')
})

test('the log stays put once it is scrolled up', async () => {
  const { preview, chart } = await scrollUpWhileLogGrows()

  expect(await readChartInView(preview)).toBe(chart)
})

test('a log that is scrolled up can jump to its end', async () => {
  const { preview, chart } = await scrollUpWhileLogGrows()

  await preview.tap('Jump to the end')

  await until(async () => (await readChartInView(preview)) !== chart)
  expect(await readChartInView(preview)).toBeGreaterThan(chart)
})

test('the full log opens at the error that was in view', async () => {
  const preview = await startBuild('Tides', 'Build')
  await preview.control('Error 1 of 2').waitFor()

  await preview.tap('Full log', 'switch')

  expect(await untilInLog(preview, /^\/.*TideTable\.swift:\d+:\d+: error/)).toBe(true)
})

test('a log that is opened after it has failed shows its first error', async () => {
  const preview = await startBuild('Tides', 'Build')
  await preview.control('Error 1 of 2').waitFor()
  await preview.tap('Back')
  await preview.tap('Builds', 'radio')
  await preview.page.setViewportSize(PHONE_ON_ITS_SIDE)

  await preview.tap(/View log$/)

  expect(await untilInLog(preview, /^TideTable\.swift:\d+:\d+: error/)).toBe(true)
})

test('a failed script passes when it is run again from the chat', async () => {
  const { tap, read } = await openPairedPreview()
  await tap('Projects', 'tab')
  await tap(/^Buoys/)
  await tap('Scripts', 'radio')
  await tap('Run npm run test')
  await read('1 test failed, 1 passed')

  await tap('Send to agent')
  await tap('Send')
  await tap('Allow once')
  await read('1 file changed')
  await tap('Run npm run test')

  expect(await read('tests passed')).toBe('2 tests passed')
})

test('a project that has never been run is built from the chat’s link', async () => {
  const { tap, send, control } = await openPairedPreview()
  await send('edit TideTable.swift')
  await tap('Allow once')

  await tap('Test or run it')
  await control('Scheme: Tides').waitFor()
  await tap('Build')

  expect(await control(/^TideTable\.swift:\d+/).textContent()).toContain('error')
})

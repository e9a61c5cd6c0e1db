import { openPairedPreview, type Preview } from './preview'

async function startBuild(project: string, button: string) {
  const preview = await openPairedPreview()
  await preview.tap('Projects', 'tab')
  await preview.tap(new RegExp(`^${project}`))
  await preview.control(`Scheme: ${project}`).waitFor()
  await preview.tap(button)
  return preview
}

/** The number of the generated file whose line is in the middle of the log. */
async function readChartInView({ page }: Preview): Promise<number> {
  const number = await page.waitForFunction(() => {
    const row = document.elementFromPoint(innerWidth / 2, innerHeight / 2)
    return /^SwiftCompile Chart(\d+)\.swift$/.exec(row?.textContent ?? '')?.[1]
  })
  return Number(await number.jsonValue())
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

test('the log stays put once it is scrolled up, until the jump to its end', async () => {
  const preview = await startBuild('Logbook', 'Build')
  const { page, tap, read, control } = preview
  await read(/Chart\d{3}\.swift/)

  await page.getByTestId('build-log').hover()
  await page.mouse.wheel(0, -100_000)
  await control('Jump to the end').waitFor()
  await read(/^([5-9]|\d\d) s$/)
  expect(await readChartInView(preview)).toBeLessThan(50)

  await tap('Jump to the end')
  await read(/Chart\d{3,}\.swift/)
  expect(await readChartInView(preview)).toBeGreaterThan(50)
})

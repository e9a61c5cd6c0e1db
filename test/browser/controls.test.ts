import { findControlFaults } from './controlFaults'
import { openPreview, type Preview, SMALL_PHONE } from './preview'

/** `check` waits for the words to show, and then looks at every control. */
type Walk = Preview & { check: (words: string | RegExp) => Promise<void> }

async function walkPairing({ tap, check, setConditions }: Walk) {
  await check('First, on your Mac')
  await tap('Find on network')
  await check('Travel MacBook')
  await tap('Enter an address')
  await check('A VPN address works too')
  await tap('Close')

  await setConditions({ isCameraDenied: true })
  await tap('Scan QR')
  await check('Camera access is off')
  await tap('Paste the pairing string')
  await check('under the QR code')
  await tap('Close')

  await setConditions({ isCameraDenied: false })
  await check('Confirm pairing')
  await tap('Codes match')
}

async function walkChat({ tap, check, send, control }: Walk) {
  await check('What shall we work on?')
  await tap('Cursor, unavailable', 'radio')
  await check('Not ready yet')
  await tap('Close')
  await tap(/^Chat options/)
  await check('Model, mode and more')
  await tap(/^Project:/)
  await check('HarborKit')
  await tap('Tides', 'radio')
  await check('Effort')
  await tap(/^Mode:/)
  await check('Back to all options')
  await tap('Close')

  await tap('Attach image')
  await check('Take a photo')
  await tap('Photo library')
  await tap('Attached image 1')
  await check(/^Image$/)
  await tap('Back')
  await check('What shall we work on?')
  await tap('Remove image 1')
  await control('Attached image 1').waitFor({ state: 'hidden' })

  await send('ask')
  await check('Needs your answer')
  await send('markdown')
  await check(/^Next$/)
  await tap('Remove queued message')
  await tap('New chat')
  await check('1 needs you')
  await tap('1 needs you')
  await tap('Skip')
  await control('Stop').waitFor({ state: 'hidden' })
  await tap(/^Context:/)
  await check('Weekly limit')
  await tap('Close')
  await send('edit line 8 of TideTable.swift')
  await check('Needs your approval')
  await tap('Allow once')
  await check('1 file changed')
  await tap('Undo')
  await check('Will be restored')
  await tap('Close')
}

async function walkSessions({ tap, check, control }: Walk) {
  await tap('Sessions')
  await check('Today')
  await tap(/^Options for/)
  await check('Delete session')
  await tap('Close')
  await control('Search all chats', 'searchbox').fill('TideTable')
  await check('Messages')

  await tap('Desk chats')
  await check('Why is the widget blank')
  await tap('Back')
  await tap('Back')
}

async function walkFiles({ tap, check, control }: Walk) {
  await tap('Projects', 'tab')
  await check('All projects')
  await tap(/^Tides/)
  await check('Sources')
  await control('Find a file or text', 'searchbox').fill('tidetab')
  await check(/struct TideTable/)

  await tap('Sources/TideTable.swift')
  await check('Tap a line to select it')
  await tap('Go to line')
  await check('Line number')
  await tap('Close')
  await tap('Find', 'switch')
  await control('Find in file', 'searchbox').fill('tide')
  await check(/^1 of/)
  await tap('Back')
  await tap('Cancel')

  await tap(/^Changes/, 'radio')
  await check('TideTable.swift')
  await tap(/^TideTable.swift, modified/)
  await check(/Tap a line to comment/)
  await tap(/^added:/)
  await control(/^Comment on line/, 'textbox').fill('Why?')
  await check('Send 1 comment')
  await tap('Send 1 comment')
  await check('Send to which chat?')
  await tap(/^Delete the comment on TideTable/)
  await tap('Back')
}

async function walkGit({ tap, check }: Walk) {
  await tap('Push')
  await check('No other branch is sent')
  await tap('Close')
  await tap('Tick or discard files')
  await check('Untick all')
  await tap(/^Discard \d/)
  await check('so you can undo this')
  await tap('Cancel')

  await tap(/^main, /)
  await check('ahead of origin/main')
  await tap('History', 'radio')
  await check('Start Tides')
  await tap('Back')
}

async function walkBuilds({ tap, check }: Walk) {
  await tap('Builds', 'radio')
  await tap(/^Destination:/)
  await check('Booted')
  await tap('Close')
  await tap('Build')
  await check('Fix with agent')
  await tap('Back')
  await check('View log')
  await tap('Scripts', 'radio')
  await check('no package.json scripts')
  await tap('Run a command')
  await check('in your shell')
  await tap('Close')
  await tap('Back')
}

async function walkScreenTab({ tap, check }: Walk) {
  await tap('Screen', 'tab')
  await check(/FPS|Still/)
  await tap('Keyboard')
  await check('Type here')
  await tap('Function keys', 'switch')
  await check('PgUp')
  await tap('Hide keyboard')
  await tap('Full screen')
  await check(/FPS|Still/)
  await tap('Leave full screen')
  await tap('Windows and quality')
  await check('Main display')
  await tap('iPhone 17', 'radio')
  await check(/Simulator · /)
  await tap('Back')
}

async function walkSettings({ tap, check }: Walk) {
  await tap('Settings', 'tab')
  await check('Your data')
  await tap('Clear chat history')
  await check('Clear chat history?')
  await tap('Close')
  await tap('About and privacy')
  await check('Typefaces')
  await tap('Back')

  await tap(/^Paired Macs/)
  await check('Your Macs')
  await tap('Connection details')
  await check('Latency')
}

test('every control has a role, a label and a 44 pt target', async () => {
  const preview = await openPreview(SMALL_PHONE)
  const faults = []

  async function check(words: string | RegExp) {
    await preview.read(words)
    for (const fault of await findControlFaults(preview.page)) faults.push(`At ${words}. ${fault}`)
  }

  const walk = { ...preview, check }
  await walkPairing(walk)
  await walkChat(walk)
  await walkSessions(walk)
  await walkFiles(walk)
  await walkGit(walk)
  await walkBuilds(walk)
  await walkScreenTab(walk)
  await walkSettings(walk)

  expect(faults).toEqual([])
}, 300_000)

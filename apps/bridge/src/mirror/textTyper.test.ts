import { createTextTyper } from './textTyper'

const PLAIN_TEXT = '«class utf8», 14, «class ut16», 30, string, 14, Unicode text, 28\n'
const INPUT_METHOD = '"Input Mode" = "com.apple.inputmethod.Japanese";'

const printPreferences = ({ layout, selected = '' }) => `{
    AppleCurrentKeyboardLayoutInputSourceID = "com.apple.keylayout.${layout}";
    AppleEnabledInputSources =     (
                {
            ${INPUT_METHOD}
        }
    );
    AppleSelectedInputSources =     (
                {
            ${selected}
        }
    );
}`

function createTestTyper(changes = {}) {
  const mac = { layout: 'US', clipboard: 'copied earlier', clipboardInfo: PLAIN_TEXT, ...changes }
  const tools = {
    defaults: () => printPreferences(mac),
    osascript: () => mac.clipboardInfo,
    pbpaste: () => mac.clipboard,
    pbcopy: (input) => (mac.clipboard = input),
  }
  const onLayoutChange = jest.fn()
  const typer = createTextTyper({
    processes: { run: async (tool, _args, { input }) => ({ exitCode: 0, stdout: tool(input) }) },
    findProgram: async (name) => tools[name],
    isMac: mac.isMac ?? true,
    isSimulatorActive: async () => mac.isSimulatorActive,
    onLayoutChange,
  })

  const arrived = []
  async function perform({ text, key, modifiers }) {
    const isPaste = modifiers?.includes('command')
    arrived.push(
      isPaste ? `pasted ${mac.clipboard}` : (text ?? `<${[...modifiers, key].join('+')}>`),
    )
  }

  const type = (text) => typer.perform({ kind: 'text', text }, perform).then(() => arrived.join(''))
  return { mac, typer, type, arrived, onLayoutChange }
}

test.each([
  ['US', 'Hi 2@', '<shift+h><i><space><2><shift+2>'],
  ['German', 'z"/@', '<z><shift+2><shift+7>@'],
  ['French', 'a1.', '<a><shift+&><shift+;>'],
  ['British', '#', '#'],
  ['USInternational-PC', `'e`, `'<e>`],
  ['Czech', 'Z2.', '<shift+z><2>.'],
  ['Russian', 'a1', 'a1'],
  ['US', 'éж潮', 'éж潮'],
])('on the %s layout, "%s" uses a real key only where it is right', async (layout, text, keys) => {
  expect(await createTestTyper({ layout }).type(text)).toBe(keys)
})

test('no real key is pressed under an input method, which would convert it', async () => {
  expect(await createTestTyper({ selected: INPUT_METHOD }).type('ka')).toBe('ka')
})

test('the input library restarts when the layout has changed since it pressed a key', async () => {
  const { mac, typer, type, onLayoutChange } = createTestTyper()
  await typer.perform({ kind: 'key', key: 's', modifiers: ['command'] }, jest.fn())
  mac.layout = 'French'

  await type('a')

  expect(onLayoutChange).toHaveBeenCalledTimes(1)
})

test('the Simulator gets none of a text that has a character with no key', async () => {
  const { type, arrived } = createTestTyper({ isSimulatorActive: true })

  await expect(type('café')).rejects.toThrow('“é” can’t be typed into the Simulator')
  expect(arrived).toEqual([])
})

test.each([PLAIN_TEXT, '\n'])('an emoji is pasted whole past %j', async (clipboardInfo) => {
  expect(await createTestTyper({ clipboardInfo }).type('🌊')).toBe('pasted 🌊')
})

test('the clipboard’s text is put back after a paste', async () => {
  const { mac, type } = createTestTyper()

  await type('🌊')

  expect(mac.clipboard).toBe('copied earlier')
})

test.each([
  ['an image', '«class PNGf», 7038, TIFF picture, 23758\n'],
  ['a file', `«class furl», 44, ${PLAIN_TEXT}`],
  ['styled text', `«class RTF », 812, ${PLAIN_TEXT}`],
])('an emoji is refused while the clipboard holds %s', async (_name, clipboardInfo) => {
  await expect(createTestTyper({ clipboardInfo }).type('🌊')).rejects.toThrow('would replace')
})

test('Linux refuses what it would garble', async () => {
  await expect(createTestTyper({ isMac: false }).type('ж')).rejects.toThrow(
    'Only a bridge on macOS',
  )
})

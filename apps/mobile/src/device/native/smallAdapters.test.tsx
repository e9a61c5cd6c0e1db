import SystemClipboard from '@react-native-clipboard/clipboard'
import { render, screen } from '@testing-library/react-native'
import { AppState, Linking, Platform, Share, TurboModuleRegistry } from 'react-native'

import { Blur } from './Blur'
import { lifecycle } from './lifecycle'
import {
  clipboard,
  keepAwake,
  keychain,
  links,
  openPreferences,
  playHaptic,
  share,
  widget,
} from './smallAdapters'

// The libraries' real JavaScript runs over these. MMKV brings its own mock.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry')
  const modules = {
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNHapticFeedback: { trigger: jest.fn() },
    RNKeychainManager: {
      getConstants: () => ({}),
      getGenericPasswordForOptions: jest.fn(),
      setGenericPasswordForOptions: jest.fn(),
      resetGenericPasswordForOptions: jest.fn(),
    },
    WidgetModule: { show: jest.fn(), clear: jest.fn() },
  }
  const get = jest.fn((name) => modules[name] ?? registry.get(name))
  return { get, getEnforcing: get }
})
jest.mock('react-native-nitro-modules', () => ({}))
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
)

describe('the keychain', () => {
  const native = TurboModuleRegistry.get('RNKeychainManager')

  test('keeps a secret on this device only', async () => {
    native.setGenericPasswordForOptions.mockResolvedValue({ service: 'mac-1' })

    await keychain.write('mac-1', 'secret')

    expect(native.setGenericPasswordForOptions.mock.lastCall).toMatchObject([
      { service: 'mac-1', accessible: 'AccessibleWhenUnlockedThisDeviceOnly' },
      'farperch',
      'secret',
    ])
  })

  test('fails when a secret is refused', async () => {
    native.setGenericPasswordForOptions.mockResolvedValue(false)

    await expect(keychain.write('mac-1', 'secret')).rejects.toThrow('refused')
  })

  test.each([
    [{ password: 'secret' }, 'secret'],
    [false, undefined],
  ])('reads the library’s answer %j as %j', async (answer, secret) => {
    native.getGenericPasswordForOptions.mockResolvedValue(answer)

    expect(await keychain.read('mac-1')).toBe(secret)
  })

  test('removes only the named secret', async () => {
    await keychain.remove('mac-1')

    expect(native.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service: 'mac-1' })
  })
})

describe('the widget', () => {
  const native = TurboModuleRegistry.get('WidgetModule')

  test('is handed its snapshot as JSON', () => {
    widget.show({ macName: 'Studio Mac' })

    expect(native.show).toHaveBeenCalledWith('{"macName":"Studio Mac"}')
  })

  test('can be cleared', () => {
    widget.clear()

    expect(native.clear).toHaveBeenCalled()
  })

  test('is no error on Android, which has none', () => {
    TurboModuleRegistry.get.mockReturnValueOnce(null)

    expect(widget.clear).not.toThrow()
  })
})

describe('links', () => {
  async function listen(launchUrl) {
    Linking.getInitialURL.mockResolvedValue(launchUrl)
    const heard = []
    links.onReceive((url) => heard.push(url))
    await jest.advanceTimersByTimeAsync(0)
    return heard
  }

  test('include the one that launched the app', async () => {
    expect(await listen('farperch://chat')).toEqual(['farperch://chat'])
  })

  test('include one that comes while the app runs', async () => {
    const heard = await listen(null)
    const [, onUrl] = Linking.addEventListener.mock.lastCall

    onUrl({ url: 'farperch://build' })

    expect(heard).toEqual(['farperch://build'])
  })
})

test('a system prompt does not count as leaving the foreground', () => {
  const heard = []
  lifecycle.onChange((isInForeground) => heard.push(isInForeground))
  const [, onChange] = AppState.addEventListener.mock.lastCall

  for (const state of ['inactive', 'background', 'active']) onChange(state)

  expect(heard).toEqual([false, true])
})

test('the screen stays on until the last caller releases it', () => {
  const { deactivate } = TurboModuleRegistry.get('ReactNativeKCKeepAwake')
  const [releaseChat, releaseBuild] = [keepAwake(), keepAwake()]

  releaseChat()
  expect(deactivate).not.toHaveBeenCalled()

  releaseBuild()
  expect(deactivate).toHaveBeenCalled()
})

test('a haptic respects the system’s own setting', () => {
  playHaptic('success')

  expect(TurboModuleRegistry.get('RNHapticFeedback').trigger).toHaveBeenCalledWith(
    'notificationSuccess',
    { enableVibrateFallback: false, ignoreAndroidSystemSettings: false },
  )
})

test('a preference reads back as it was written', () => {
  const preferences = openPreferences()

  preferences.write('settings', '{}')

  expect(preferences.read('settings')).toBe('{}')
})

test('copied text goes to the system’s clipboard', () => {
  clipboard.write('let tide = 1')

  expect(SystemClipboard.setString).toHaveBeenCalledWith('let tide = 1')
})

test('pasted text comes from the system’s clipboard', async () => {
  SystemClipboard.getString.mockResolvedValue('a pairing string')

  expect(await clipboard.read()).toBe('a pairing string')
})

test('shared text goes to the share sheet', async () => {
  const openSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

  await share('a reply')

  expect(openSheet).toHaveBeenCalledWith({ message: 'a reply' })
})

test.each([
  ['ios', 'BlurView'],
  ['android', 'View'],
])('the blur on %s is a %s', (os, type) => {
  jest.replaceProperty(Platform, 'OS', os)

  render(<Blur />)

  expect(screen.toJSON()).toMatchObject({ type })
})

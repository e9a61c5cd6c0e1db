import { startPairedApp } from '../support/testApp'
import { findFiles, readText } from './nativeFiles'

const WEB_REQUEST = /\bfetch\(|XMLHttpRequest|WebSocket|EventSource|downloadFile|uploadFiles/
const WEB_ADDRESS = /['"`]https?:\/\/\w/

const shippedFiles = ['src', '../../packages/protocol/src'].flatMap((folder) =>
  findFiles(folder, /(?<!\.test)\.tsx?$/),
)
const filesWith = (pattern) => shippedFiles.filter((path) => pattern.test(readText(path)))

test('the app’s code makes no web request', () => {
  expect(filesWith(WEB_REQUEST)).toEqual([])
})

test('the app’s code holds no web address for an image or a library to load', () => {
  expect(filesWith(WEB_ADDRESS)).toEqual([])
})

test('only the Device opens sockets', () => {
  expect(filesWith(/from 'react-native-tcp-socket'/)).toEqual(['src/device/native/sockets.ts'])
})

test('pairing and connecting dial the bridge and nothing else', async () => {
  const { network, bridge } = await startPairedApp()

  const dialledHosts = new Set(network.dials.map(({ host }) => host))

  expect([...dialledHosts]).toEqual([bridge.addresses[0].host])
})

import { DeviceEventEmitter, NativeModules } from 'react-native'

jest.mock('react-native-quick-base64', () =>
  jest.requireActual('../../../../../test/support/quickBase64'),
)

// The library's real JavaScript runs over this, and looks for it as it loads.
const native = {
  connect: jest.fn(),
  setNoDelay: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}
NativeModules.TcpSockets = native
const { openSocket } = jest.requireActual('./sockets')

function dial() {
  const heard = { onOpen: jest.fn(), onData: jest.fn(), onClose: jest.fn() }
  const stream = openSocket({ host: 'studio.test', port: 7420, timeoutMs: 3000, ...heard })
  stream.listen(heard)

  const [id] = native.connect.mock.lastCall
  const emit = (event, details = {}) => DeviceEventEmitter.emit(event, { id, ...details })
  const connect = () => emit('connect', { connection: {} })
  return { ...heard, id, stream, emit, connect }
}

function dialAndConnect() {
  const socket = dial()
  socket.connect()
  return socket
}

test('a dial carries its timeout, and names no interface', () => {
  const { id } = dial()

  const options = { host: 'studio.test', port: 7420, connectTimeout: 3000 }
  expect(native.connect).toHaveBeenCalledWith(id, 'studio.test', 7420, options)
})

test('a connection is reported as open', () => {
  expect(dialAndConnect().onOpen).toHaveBeenCalledTimes(1)
})

test('small writes are not held back', () => {
  const { id } = dialAndConnect()

  expect(native.setNoDelay).toHaveBeenCalledWith(id, true)
})

test('data arrives as bytes', () => {
  const { emit, onData } = dialAndConnect()

  emit('data', { data: 'AP8Q' })

  expect([...onData.mock.lastCall[0]]).toEqual([0, 255, 16])
})

test('a write resolves once the socket has taken it', async () => {
  const { stream, emit } = dialAndConnect()
  const writing = stream.write(Uint8Array.of(1))

  emit('written', { msgId: 0 })

  await expect(writing).resolves.toBeUndefined()
})

test('a write that is made before the connection is reported waits for it', () => {
  const { id, stream, connect } = dial()
  void stream.write(Uint8Array.of(0, 255, 16))

  connect()

  expect(native.write.mock.calls).toEqual([[id, 'AP8Q', 0]])
})

test('closing resolves the writes that are under way', async () => {
  const { stream } = dialAndConnect()
  const writing = stream.write(Uint8Array.of(1))

  stream.close()

  await expect(writing).resolves.toBeUndefined()
})

test.each(['error', 'end', 'close'])('the library’s %s event closes the stream once', (event) => {
  const { emit, onClose } = dialAndConnect()

  emit(event)
  emit('close')

  expect(onClose).toHaveBeenCalledTimes(1)
})

test('a write after the close never reaches the native side', async () => {
  const { stream, emit } = dialAndConnect()
  emit('close')

  await stream.write(Uint8Array.of(1))

  expect(native.write).not.toHaveBeenCalled()
})

test('a connection that is reported after the close is left alone', () => {
  const { stream, connect } = dial()
  stream.close()

  connect()

  expect(native.setNoDelay).not.toHaveBeenCalled()
})

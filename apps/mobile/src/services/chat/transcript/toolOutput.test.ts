import { readOutput } from './toolOutput'

test.each([
  ['10%\r50%\r100%\nDone', '100%\nDone'],
  ['10%\r50%\r', '50%'],
  ['One\r\nTwo\r\n', 'One\nTwo'],
])('%j reads as %j', (output, shown) => {
  expect(readOutput(output)).toBe(shown)
})

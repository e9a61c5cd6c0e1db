import { throwOpenError } from './systemError'

test('a refusal by macOS says where to allow the folder', () => {
  expect(() => throwOpenError({ code: 'EPERM' })).toThrow('Files & Folders')
})

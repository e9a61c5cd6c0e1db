import { refuseUnopened } from './systemError'

test('a refusal by macOS says where to allow the folder', () => {
  expect(() => refuseUnopened({ code: 'EPERM' })).toThrow('Files & Folders')
})

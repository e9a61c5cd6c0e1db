import { transformSync } from '@babel/core'

import config from '../apps/mobile/babel.config'

test('marked is compiled with no `let`, which Hermes would share between a loop’s closures', () => {
  const source = 'for (let index of [1, 2]) calls.push(() => index)'

  const { code } = transformSync(source, {
    ...config,
    configFile: false,
    filename: require.resolve('marked'),
  })

  expect(code).toMatch(/\bvar index\b/)
})

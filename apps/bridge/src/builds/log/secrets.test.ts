import { fc } from '../../../../../test/support/properties'
import { createSecretMask, MASK } from './secrets'

const KEY_ROW = 'c2VjcmV0'.repeat(8)
const KEY = `-----BEGIN PRIVATE KEY-----\n${KEY_ROW}\nc2VjcmV0==\n-----END PRIVATE KEY-----`
const CERTIFICATE = `-----BEGIN CERTIFICATE-----\n${'cHVibGlj'.repeat(8)}\n-----END CERTIFICATE-----`
const ACCOUNT = { type: 'service_account', private_key_id: 'hunter2', private_key: `${KEY}\n` }
const ERROR = "/Users/dev/Tides/Tide.swift:4:9: error: cannot find 'table' in scope"

function maskLog(log: string, environment = {}): string {
  return log.split('\n').map(createSecretMask(environment).nextLine).join('\n')
}

test.each([
  ['Xcode’s export', '    export TOKEN\\=hunter2'],
  ['a quoted export', 'declare -x DB_PASSWORD="my hunter2"'],
  ['a traced assignment', '++ SECRET_KEY_BASE=my hunter2'],
  ['a query', '+ curl https://example.test/upload?api-key=hunter2 -s'],
  ['a flag', '+ upload --password hunter2'],
  ['a header', "+ curl -H 'X-Api-Key: hunter2'"],
  ['a bearer token', 'Authorization: Bearer hunter2hunter2'],
  ['a login', 'Authorization: Basic c2VjcmV0c2VjcmV0'],
  ['an address', 'DATABASE_URL=postgres://dev:hunter2@db.test/tides'],
  ['echoed source', '12 | let apiKey = "hunter2"'],
  ['a certificate followed by its key', `SIGNING=${CERTIFICATE}\n${KEY}`],
  ['a key with escaped spaces', `    export PEM\\=${KEY.replace(/[ =]/g, '\\$&')}`],
  ['a key with a prefix on each line', KEY.replace(/^/gm, '[sign] ')],
  ['a key whose line breaks became spaces', KEY.replaceAll('\n', ' ')],
  ['a service account on one line', `ACCOUNT=${JSON.stringify(ACCOUNT)}`],
  ['a service account on many lines', `ACCOUNT=${JSON.stringify(ACCOUNT, null, 2)}`],
  [
    'a service account that a shell escaped',
    JSON.stringify(ACCOUNT, null, 1).replace(/[ "]/g, '\\$&'),
  ],
  ['a service account inside a string', JSON.stringify(JSON.stringify(ACCOUNT))],
])('a secret in %s is visibly masked', (_where, log) => {
  const masked = maskLog(log)

  expect(masked).not.toMatch(/hunter2|c2VjcmV0/)
  expect(masked).toContain(MASK)
})

test('a secret of the environment is masked wherever it appears', () => {
  expect(maskLog('Logged in with hunter2.', { NPM_TOKEN: 'hunter2' })).toBe(
    `Logged in with ${MASK}.`,
  )
})

test('the later lines of an unquoted value are masked', () => {
  const value = 'first line\nsecond (line)'

  expect(maskLog(`APP_SECRET=${value}`, { APP_SECRET: value })).toBe(`APP_SECRET=${MASK}\n${MASK}`)
})

test('a secret that a script assigns is masked where the script uses it', () => {
  expect(maskLog("+ TOKEN='hunter2'\n+ login hunter2")).toContain(`+ login ${MASK}`)
})

test('a diagnostic that holds a secret keeps the rest of its words', () => {
  expect(maskLog('error: API_KEY=hunter2 is not valid')).toBe(`error: API_KEY=${MASK} is not valid`)
})

test.each([
  'API_URL=staging is not valid',
  "title=Games for kids'",
  '+ H="-----BEGIN CERTIFICATE-----"',
  'KEYCHAIN_PATH=/Users/dev/login.keychain',
  "SyntaxError: Unexpected token: '}'",
  'Script.sh: line 3: API_TOKEN: unbound variable',
  '/a/ApiKey.swift:3:7: error: type has no member',
  '    let token: String',
  'if key == other {',
  '      key={item.id}',
  '    defaults.string(forKey: "station")',
  "error: incorrect argument label in call (have 'id:', expected 'apiKey:')",
  "error: ambiguous use of 'apiKey': 'String' or 'Data'",
])('%s stays as it is', (line) => {
  expect(maskLog(line, { DEBUG_KEY: 'true' })).toBe(line)
})

test.each([ERROR, "error: no such module 'TidesAndCurrentsKit'"])(
  'no earlier line can hide %s',
  (error) => {
    const unit = fc.constantFrom(
      'TOKEN=',
      'A=',
      '"',
      "'",
      '\\',
      '\n',
      ' ',
      '-----BEGIN PRIVATE KEY-----',
    )

    fc.assert(
      fc.property(fc.string({ unit }), (above) => {
        expect(maskLog(`${above}\n${error}`).split('\n').at(-1)).toBe(error)
      }),
    )
  },
)

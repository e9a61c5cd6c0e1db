export const MASK = '[masked]'

/** Masking "1" or "true" wherever it appears would leave nothing to read. */
const MIN_SECRET_LENGTH = 6
const MAX_SECRETS = 500
/** A key's headers, or a line of the other output stream, can come between its lines. */
const MAX_LINES_INSIDE_KEY = 4

/** The end of a name such as API_TOKEN, api-key or SECRET_KEY_BASE, but not KEYCHAIN. */
const NAME = String.raw`(?:token|secret|key|passw(?:or)?d|passphrase|credential)s?(?![a-z])[\w-]{0,40}`
/** Rules out "Unexpected token: …", "type 'Token': …" and Swift's `forKey: …`. */
const NOT_PROSE = String.raw`(?<!(?:^|[\s(]|\bfor)(?:key|token)s?|\w '[\w.]{1,80})`
/** A colon or a spaced equals sign, after the name's closing quote if it has one. */
const BEFORE_VALUE = String.raw`(?:\\?["']:(?:\\? )?|: |["']? = )`
const QUOTED = String.raw`"(?:\\.|[^"\\])+"?|'[^']+'?|\\"[^"]+"`
const LAST_WORD = String.raw`[\w+/=.~-]{7,}(?=["']|$)`
/** Rules out `key == other`, `key => …` and JSX's `key={item.id}`. */
const EQUALS = String.raw`\\?=(?![=>]|\{[\w.]+\})`
const SEVERITY = String.raw`(?:fatal )?(?:error|warning)(?: TS\d+)?: `

const SECRET_NAME = new RegExp(NAME, 'i')
const DIAGNOSTIC = new RegExp(SEVERITY, 'i')
/** From `env`, `export -p` or `set -x`. However it is quoted, the value is the rest of the line. */
const VARIABLE_LINE = new RegExp(
  String.raw`^([\s+]*(?:export |declare -x )?[\w.-]{0,80}?${NAME}${EQUALS})(.+?)(?=:? ${SEVERITY}|$)`,
  'i',
)

/** In each pattern below, the first group leads up to a secret, and the rest of the match is the secret. */
const NAMED_VALUES = [
  // api-key=abc
  String.raw`(${NAME}${EQUALS})(?:${QUOTED}|\S+)`,
  // "private_key_id": "abc", or X-Api-Key: abcdefg
  String.raw`(${NAME}${NOT_PROSE}${BEFORE_VALUE})(?:${QUOTED}|${LAST_WORD})`,
  // --password abc1
  String.raw`(--[\w-]{0,40}?${NAME} )(?:${QUOTED}|[^\s\d-]*\d\S*)`,
].map((source) => new RegExp(source, 'gi'))
const AUTHORIZATION = /(Bearer |[Aa]uthorization: (?:Basic|[Tt]oken) )[\w+/=.~-]{12,}/g
const PASSWORD_IN_URL = /(:\/\/[^\s:/@]*:)[^\s/@]+(?=@)/g

const KEY_LABEL = String.raw`[A-Z\d\\ ]{1,30}PRIVATE\\? KEY[A-Z\\ ]{0,10}-----`
const KEY_START = new RegExp(`-----BEGIN${KEY_LABEL}`)
const KEY_END = new RegExp(`-----END${KEY_LABEL}(?!.*-----BEGIN)`)
const KEY_ON_ONE_LINE = new RegExp(
  String.raw`(-----BEGIN${KEY_LABEL})(?:.+?(?=-----END)|(?:[\\ ]*[A-Za-z\d+/=]{16,})+)`,
  'g',
)
const BASE64 = String.raw`(?:[A-Za-z\d+/]|\\?=)`
/** Base64 that is alone on its line or, after a prefix such as a time, is long or padded. */
const KEY_ROW = new RegExp(
  String.raw`(?:(?<=^[\s"']{0,40})${BASE64}+|${BASE64}{16,80}|${BASE64}{3,15}=)(?=(?:\\n|[\\"', +])*(?:$|-----END))`,
)

const OUTER_QUOTES = /^\$?["']|["']$/g
const escapeForRegExp = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')

/**
 * Masks private keys, and the values of variables whose names say that they are secret. It only ever
 * replaces a part of a line, so a mistake cannot hide the lines that follow.
 */
export function createSecretMask(environment: NodeJS.ProcessEnv) {
  const secrets = new Set<string>()
  let anySecret: RegExp | undefined
  let linesLeftInKey = 0

  /** Each line of a value is a secret of its own, since a log is read line by line. */
  function remember(value: string): void {
    const newSecrets = value
      .split(/[\r\n]/)
      .map((line) => line.trim())
      .filter((line) => line.length >= MIN_SECRET_LENGTH && !secrets.has(line))
    if (newSecrets.length === 0) return

    for (const secret of newSecrets) secrets.add(secret)
    const longestFirst = [...secrets].toSorted((one, other) => other.length - one.length)
    anySecret = new RegExp(longestFirst.map(escapeForRegExp).join('|'), 'g')
  }

  function maskText(text: string): string {
    const patterns = SECRET_NAME.test(text)
      ? [KEY_ON_ONE_LINE, AUTHORIZATION, PASSWORD_IN_URL, VARIABLE_LINE, ...NAMED_VALUES]
      : [AUTHORIZATION, PASSWORD_IN_URL]

    let masked = anySecret ? text.replace(anySecret, MASK) : text
    for (const pattern of patterns) masked = masked.replace(pattern, `$1${MASK}`)
    return masked
  }

  function maskNextLine(text: string): string {
    const value = VARIABLE_LINE.exec(text)?.[2]
    if (value && secrets.size < MAX_SECRETS) remember(value.replace(OUTER_QUOTES, ''))

    const isKeyRow = linesLeftInKey > 0 && !DIAGNOSTIC.test(text) && KEY_ROW.test(text)
    linesLeftInKey = isKeyRow || KEY_START.test(text) ? MAX_LINES_INSIDE_KEY : linesLeftInKey - 1
    if (linesLeftInKey > 0 && KEY_END.test(text)) linesLeftInKey = 0

    return maskText(isKeyRow ? text.replace(KEY_ROW, MASK) : text)
  }

  for (const [name, value = ''] of Object.entries(environment)) {
    if (SECRET_NAME.test(name)) remember(value)
  }

  return {
    /** Masks a log's lines in order, remembering new secrets and tracking multi-line keys. */
    nextLine: maskNextLine,
    /** Masks text derived from the log, such as a summary or a reason. */
    text: maskText,
  }
}

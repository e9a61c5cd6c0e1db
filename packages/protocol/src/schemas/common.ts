import * as v from 'valibot'

const BASE64_OF_32_BYTES = /^[A-Za-z0-9+/]{43}=$/
const MAX_PATH_LENGTH = 4096

export const emptySchema = v.object({})
export const idSchema = v.pipe(v.string(), v.uuid())
export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0))
export const portSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65_535))
export const requiredTextSchema = v.pipe(v.string(), v.nonEmpty())
export const base64Schema = v.pipe(v.string(), v.base64())
export const base64KeySchema = v.pipe(v.string(), v.regex(BASE64_OF_32_BYTES))

export const pathSchema = v.pipe(
  v.string(),
  v.startsWith('/', 'A path must be absolute'),
  v.excludes('\0', 'A path cannot hold a NUL'),
  v.maxLength(MAX_PATH_LENGTH, 'The path is too long'),
)

import * as v from 'valibot'

import { countSchema, pathSchema } from './common'

export const MAX_PREVIEW_BYTES = 512 * 1024

const fileParamsSchema = v.object({ path: pathSchema })

export const imageFormatSchema = v.picklist(['png', 'jpeg', 'gif', 'webp'])

export const fileImageSchema = v.object({
  format: imageFormatSchema,
  width: countSchema,
  height: countSchema,
  base64: v.string(),
})

export const fileCalls = {
  'fs.read': { params: fileParamsSchema, result: v.object({ text: v.string() }) },
  'fs.image': { params: fileParamsSchema, result: fileImageSchema },
  'fs.size': { params: fileParamsSchema, result: v.object({ size: countSchema }) },
}

export type FileImage = v.InferOutput<typeof fileImageSchema>

import type { Photos } from '../photos'

export const photos: Photos = {}

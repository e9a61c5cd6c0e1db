export type Desktop = object

export type Photos = object

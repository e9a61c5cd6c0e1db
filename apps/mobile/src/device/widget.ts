export type Widget = object

export type Dictation = object

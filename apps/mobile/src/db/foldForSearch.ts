const COMBINING_ACCENTS = /[\u0300-\u036f]/g

/** What a search compares, so that case and accents make no difference. */
export function foldForSearch(text: string): string {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase()
}

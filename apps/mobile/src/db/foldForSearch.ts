const COMBINING_ACCENTS = /[\u0300-\u036f]/g

/** Letters that Unicode does not split from their marks, and what a phone makes of ', " and --. */
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '—': '--',
}
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g')

/** What a search compares, so that case and accents make no difference. Its length may differ. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character)
}

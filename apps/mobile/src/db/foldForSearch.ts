const COMBINING_ACCENTS = /[\u0300-\u036f]/g

/** Letters that NFD does not decompose, and the smart punctuation that phone keyboards type. */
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

/** Folds case and accents for searching. The result may differ in length from `text`. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character] ?? character)
}

import type { MacInput } from '@farperch/protocol'

/**
 * The ASCII characters of a layout's keys, other than letters: what each key types, then what it
 * types with Shift. Dead keys are left out, as are keys that differ between keyboard models.
 */
type LayoutKeys = string

const US = `1! 2@ 3# 4$ 5% 6^ 7& 8* 9( 0) -_ =+ [{ ]} \\| ;: '" ,< .> /? \`~`
const BRITISH = US.replace('3#', '3')
const US_INTERNATIONAL = '1! 2@ 3# 4$ 5% 6 7& 8* 9( 0) -_ =+ [{ ]} \\| ;: ,< .> /?'
const GERMAN = `1! 2" 3 4$ 5% 6& 7/ 8( 9) 0= +* #' ,; .: -_ <>`
/** Digits that share a key with an accented letter are typed on the keypad instead. */
const FRENCH = `&1 2 "3 '4 (5 6 7 !8 9 0 ) -_ $* ,? ;. :/ =+ @# <>`
const SPANISH = `1! 2" 3 4$ 5% 6& 7/ 8( 9) 0= '? +* ,; .: -_ <>`
const NORDIC = `1! 2" 3# 4 5% 6& 7/ 8( 9) 0= +? ,; .: -_ <>`
/** Every layout has the keypad, so it is the fallback for Latin layouts not detailed here. */
const KEYPAD = '1 2 3 4 5 6 7 8 9 0 + - * / ='

/** Layouts by their macOS ids. robotjs finds a key by its character, not its position. */
const LAYOUTS: [LayoutKeys, string[]][] = [
  [US, ['US', 'ABC', 'Australian', 'Canadian', 'Colemak', 'Dvorak', 'PolishPro']],
  [BRITISH, ['British', 'Irish']],
  [US_INTERNATIONAL, ['USInternational-PC']],
  [GERMAN, ['German', 'Austrian', 'ABC-QWERTZ']],
  [FRENCH, ['French', 'Belgian', 'ABC-AZERTY']],
  [SPANISH, ['Spanish-ISO', 'Italian-Pro']],
  [NORDIC, ['Danish', 'Finnish', 'Norwegian', 'Swedish-Pro']],
  [KEYPAD, ['Brazilian', 'British-PC', 'Czech', 'Dutch', 'French-PC', 'Hungarian', 'Italian']],
  [KEYPAD, ['Polish', 'Portuguese', 'Spanish', 'Swedish', 'SwissFrench', 'SwissGerman']],
]

const CURRENT_LAYOUT = /AppleCurrentKeyboardLayoutInputSourceID = "com\.apple\.keylayout\.(.+)";/
const SELECTED_INPUT_METHOD = /AppleSelectedInputSources = +\([^)]*"Input Mode"/

/**
 * Parses `defaults read com.apple.HIToolbox`. Undefined under an input method, which converts keys.
 */
export function parseLayoutName(preferences: string): string | undefined {
  return SELECTED_INPUT_METHOD.test(preferences) ? undefined : CURRENT_LAYOUT.exec(preferences)?.[1]
}

/** Returns the key press that types the character, if the layout is known to have one. */
export function findKeyPress(character: string, layoutName = ''): MacInput | undefined {
  const [keys] = LAYOUTS.find(([, names]) => names.includes(layoutName)) ?? []
  if (!keys) return undefined
  if (character === ' ') return { kind: 'key', key: 'space', modifiers: [] }

  const isLetter = /^[a-zA-Z]$/.test(character)
  const key = isLetter
    ? character.toLowerCase()
    : keys.split(' ').find((characters) => characters.includes(character))?.[0]

  return key ? { kind: 'key', key, modifiers: key === character ? [] : ['shift'] } : undefined
}

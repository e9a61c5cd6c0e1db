import Braces from 'lucide-react-native/icons/braces'
import File from 'lucide-react-native/icons/file'
import FileArchive from 'lucide-react-native/icons/file-archive'
import FileCode from 'lucide-react-native/icons/file-code'
import FileCog from 'lucide-react-native/icons/file-cog'
import FileImage from 'lucide-react-native/icons/file-image'
import FilePlay from 'lucide-react-native/icons/file-play'
import FileTerminal from 'lucide-react-native/icons/file-terminal'
import FileText from 'lucide-react-native/icons/file-text'
import FileType from 'lucide-react-native/icons/file-type'
import Languages from 'lucide-react-native/icons/languages'
import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left'

import type { Tone } from '../../theme'
import { type Glyph, Icon } from '../ui/Icon'

const FILE_TYPES: [glyph: Glyph, tone: Tone, extensions: string][] = [
  [FileCode, 'failed', 'swift'],
  [FileCode, 'accent', 'c cc cpp h hpp m mm metal java kt kts go rs py rb php sql dart'],
  [FileCode, 'warning', 'js jsx mjs cjs ts tsx html css scss vue'],
  [Braces, 'warning', 'json yaml yml toml xml csv plist resolved'],
  [
    FileCog,
    'faint',
    'pbxproj xcconfig xcscheme xcworkspacedata entitlements gradle lock env gitignore',
  ],
  [FileTerminal, 'good', 'sh bash zsh makefile podfile gemfile fastfile dockerfile'],
  [FileText, 'secondary', 'md markdown txt rtf pdf log license'],
  [FileImage, 'good', 'png jpg jpeg gif webp heic svg icns ico'],
  [FilePlay, 'good', 'mp3 m4a wav caf mp4 mov'],
  [FileArchive, 'faint', 'zip gz tar tgz dmg ipa jar'],
  [FileType, 'secondary', 'ttf otf woff woff2'],
  [Languages, 'accent', 'strings stringsdict xcstrings'],
  [PanelsTopLeft, 'warning', 'storyboard xib'],
]

const ICONS_BY_EXTENSION = new Map(
  FILE_TYPES.flatMap(([glyph, tone, extensions]) =>
    extensions.split(' ').map((extension) => [extension, { glyph, tone }]),
  ),
)

/** A file with no extension, such as Podfile, is looked up by its whole name. */
export function FileIcon({ name }: { name: string }) {
  const extension = name.slice(name.lastIndexOf('.') + 1).toLowerCase()
  return <Icon glyph={File} tone="faint" size={18} {...ICONS_BY_EXTENSION.get(extension)} />
}

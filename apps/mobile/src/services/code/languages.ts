import type { LanguageFn } from 'highlight.js'
import bash from 'highlight.js/lib/languages/bash'
import cpp from 'highlight.js/lib/languages/cpp'
import css from 'highlight.js/lib/languages/css'
import diff from 'highlight.js/lib/languages/diff'
import go from 'highlight.js/lib/languages/go'
import ini from 'highlight.js/lib/languages/ini'
import java from 'highlight.js/lib/languages/java'
import json from 'highlight.js/lib/languages/json'
import kotlin from 'highlight.js/lib/languages/kotlin'
import markdown from 'highlight.js/lib/languages/markdown'
import objectivec from 'highlight.js/lib/languages/objectivec'
import python from 'highlight.js/lib/languages/python'
import ruby from 'highlight.js/lib/languages/ruby'
import rust from 'highlight.js/lib/languages/rust'
import sql from 'highlight.js/lib/languages/sql'
import swift from 'highlight.js/lib/languages/swift'
import typescript from 'highlight.js/lib/languages/typescript'
import xml from 'highlight.js/lib/languages/xml'
import yaml from 'highlight.js/lib/languages/yaml'

import { fileNameOf } from '../common/paths'
import {
  cLike,
  markdownLike,
  markupLike,
  pythonLike,
  scriptLike,
  swiftLike,
  type Syntax,
} from './syntaxes'

export interface Language {
  id: string
  grammar: LanguageFn
  /** File extensions and fence labels, besides the id. */
  aliases: string
  syntax?: Syntax
}

const LANGUAGES: Language[] = [
  { id: 'swift', grammar: swift, syntax: swiftLike, aliases: 'swiftinterface' },
  { id: 'objectivec', grammar: objectivec, syntax: cLike, aliases: 'objc objective-c m mm h' },
  { id: 'cpp', grammar: cpp, syntax: cLike, aliases: 'c cc cxx hpp c++ metal' },
  {
    id: 'typescript',
    grammar: typescript,
    syntax: scriptLike,
    aliases: 'ts tsx mts js jsx mjs cjs javascript',
  },
  { id: 'kotlin', grammar: kotlin, syntax: swiftLike, aliases: 'kt kts' },
  { id: 'java', grammar: java, syntax: cLike, aliases: 'gradle groovy' },
  { id: 'go', grammar: go, syntax: scriptLike, aliases: 'golang' },
  { id: 'rust', grammar: rust, syntax: swiftLike, aliases: 'rs' },
  { id: 'python', grammar: python, syntax: pythonLike, aliases: 'py' },
  { id: 'ruby', grammar: ruby, aliases: 'rb podspec podfile gemfile fastfile' },
  { id: 'bash', grammar: bash, aliases: 'sh zsh shell' },
  { id: 'json', grammar: json, syntax: cLike, aliases: 'jsonc resolved xcstrings' },
  { id: 'yaml', grammar: yaml, aliases: 'yml' },
  { id: 'ini', grammar: ini, aliases: 'toml properties env' },
  {
    id: 'xml',
    grammar: xml,
    syntax: markupLike,
    aliases: 'html svg plist entitlements storyboard xib xcscheme',
  },
  { id: 'css', grammar: css, syntax: cLike, aliases: 'scss' },
  { id: 'sql', grammar: sql, syntax: cLike, aliases: 'sqlite' },
  { id: 'markdown', grammar: markdown, syntax: markdownLike, aliases: 'md' },
  { id: 'diff', grammar: diff, aliases: 'patch' },
]

export function findLanguage(label: string): Language | undefined {
  const name = label.toLowerCase()
  return LANGUAGES.find(({ id, aliases }) => id === name || aliases.split(' ').includes(name))
}

export function findLanguageOfFile(path: string): Language | undefined {
  const name = fileNameOf(path)
  return findLanguage(name.slice(name.lastIndexOf('.') + 1))
}

import type {
  AvailableCommand,
  SessionConfigOption,
  SessionModeState,
  SessionUpdate,
} from '@agentclientprotocol/sdk'
import type { ChatCapabilities, ChatOption, Choice, SlashCommand } from '@farperch/protocol'

/** Agents use different ids for these options, so the phone gets one fixed id per ACP category. */
const COMMON_IDS: Record<string, string> = { model: 'model', mode: 'mode', thought_level: 'effort' }

const READ_ONLY_MODE_IDS = ['read-only', 'ask', 'plan']
/** Fallback start modes, in order of preference, for an agent with no known ask-first mode. */
const CAUTIOUS_MODE_IDS = ['read-only', 'default', 'ask', 'plan']

export interface AgentOption extends ChatOption {
  /** The agent's own id for the option. Undefined for modes from ACP's older `modes` field. */
  configId?: string
  category?: string | null
}

export interface ChatConfig {
  commands: SlashCommand[]
  options: AgentOption[]
}

interface Report {
  configOptions?: SessionConfigOption[] | null
  modes?: SessionModeState | null
}

export const findOption = (options: AgentOption[], optionId: string) =>
  options.find(({ id }) => id === optionId)

export function hasChoice(option: AgentOption | undefined, choiceId: string | undefined): boolean {
  return option?.choices.some(({ id }) => id === choiceId) ?? false
}

function toChoice(id: string, named: { name: string; description?: string | null }): Choice {
  return { id, label: named.name, description: named.description ?? undefined }
}

function toCommand({ name, description, input }: AvailableCommand): SlashCommand {
  return { name, description, hint: input?.hint }
}

function readOptions(reported: SessionConfigOption[]): AgentOption[] {
  const takenIds = new Set(reported.map(({ id }) => id))

  return reported.flatMap((option) => {
    if (option.type !== 'select') return []

    const { id: configId, category, currentValue: currentId } = option
    const commonId = COMMON_IDS[category ?? '']
    const id = commonId && !takenIds.has(commonId) ? commonId : configId
    takenIds.add(id)

    const ungrouped = option.options.flatMap((each) => ('options' in each ? each.options : [each]))
    const choices = ungrouped.map((each) => toChoice(each.value, each))
    return [{ ...toChoice(id, option), configId, category, currentId, choices }]
  })
}

function readOlderModes({ currentModeId, availableModes }: SessionModeState): AgentOption {
  const choices = availableModes.map((mode) => toChoice(mode.id, mode))
  return { id: 'mode', label: 'Mode', currentId: currentModeId, choices }
}

/** A report replaces all options, since some, such as effort, depend on the model. */
export function applyReport(config: ChatConfig, { configOptions, modes }: Report): ChatConfig {
  const options = configOptions ? readOptions(configOptions) : config.options
  const olderMode = modes ? readOlderModes(modes) : findOption(config.options, 'mode')

  const lacksMode = olderMode && !findOption(options, 'mode')
  return { ...config, options: lacksMode ? [...options, olderMode] : options }
}

/** Returns the same object if the update does not affect the config. */
export function applyUpdate(config: ChatConfig, update: SessionUpdate): ChatConfig {
  switch (update.sessionUpdate) {
    case 'available_commands_update':
      return { ...config, commands: update.availableCommands.map(toCommand) }
    case 'config_option_update':
      return applyReport(config, update)
    case 'current_mode_update':
      return {
        ...config,
        options: config.options.map((option) =>
          option.id === 'mode' ? { ...option, currentId: update.currentModeId } : option,
        ),
      }
    default:
      return config
  }
}

/** Claude Code, Codex and Cursor edit without asking in their default modes. */
export function findStartModeId(
  { options }: ChatConfig,
  preferredIds: (string | undefined)[],
): string | undefined {
  const mode = findOption(options, 'mode')
  return [...preferredIds, ...CAUTIOUS_MODE_IDS].find((id) => hasChoice(mode, id))
}

function nameAskFirst(mode: AgentOption, askFirstModeId?: string): AgentOption {
  const rename = (choice: Choice) =>
    choice.id === askFirstModeId ? { ...choice, label: 'Ask first' } : choice
  return { ...mode, choices: mode.choices.map(rename) }
}

function findEditMode(mode: AgentOption, askFirstModeId?: string): Choice | undefined {
  if (hasChoice(mode, askFirstModeId) || !READ_ONLY_MODE_IDS.includes(mode.currentId)) {
    return undefined
  }

  return mode.choices.find(({ id }) => !READ_ONLY_MODE_IDS.includes(id))
}

export function describeConfig(
  { commands, options }: ChatConfig,
  askFirstModeId?: string,
): Omit<ChatCapabilities, 'acceptsImages'> {
  const model = findOption(options, 'model')
  const mode = findOption(options, 'mode')
  // Copilot's "Allow all" option turns off approvals in every mode.
  const allowsAll = options.some(
    ({ category, currentId }) => category === 'permissions' && currentId === 'on',
  )

  return {
    commands,
    models: model,
    modes: mode && !allowsAll ? nameAskFirst(mode, askFirstModeId) : mode,
    options: options.filter((option) => option !== model && option !== mode),
    editMode: mode && findEditMode(mode, askFirstModeId),
  }
}

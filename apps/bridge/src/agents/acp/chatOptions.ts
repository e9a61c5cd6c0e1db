import type {
  AvailableCommand,
  SessionConfigOption,
  SessionModeState,
  SessionUpdate,
} from '@agentclientprotocol/sdk'
import type { Choice, ChoiceList, SlashCommand } from '@farperch/protocol'

/** Codex's and Claude Code's. Left alone, both edit without asking. The others ask by default. */
const ASK_FIRST_MODE_IDS = ['read-only', 'default']

/** `configId` is absent for an agent that has modes only in ACP's older form. */
export type Setting = ChoiceList & { configId?: string }

/** What can be picked in a chat, as the agent last reported it. */
export interface ChatOptions {
  commands: SlashCommand[]
  models?: Setting
  modes?: Setting
}

interface Report {
  configOptions?: SessionConfigOption[] | null
  modes?: SessionModeState | null
}

function toChoice(id: string, named: { name: string; description?: string | null }): Choice {
  return { id, label: named.name, description: named.description ?? undefined }
}

function toCommand({ name, description, input }: AvailableCommand): SlashCommand {
  return { name, description, hint: input?.hint }
}

function findSetting({ configOptions }: Report, category: 'model' | 'mode'): Setting | undefined {
  const option = configOptions?.find((each) => (each.category ?? each.id) === category)
  if (option?.type !== 'select') return undefined

  const ungrouped = option.options.flatMap((each) => ('options' in each ? each.options : [each]))
  const choices = ungrouped.map((each) => toChoice(each.value, each))
  return { configId: option.id, currentId: option.currentValue, choices }
}

function findOlderModes({ modes }: Report): Setting | undefined {
  if (!modes) return undefined

  return {
    currentId: modes.currentModeId,
    choices: modes.availableModes.map((mode) => toChoice(mode.id, mode)),
  }
}

/** Each agent has its own name for this mode, so the phone is given one. */
function nameAskFirst(modes: Setting): Setting {
  const askFirstId = findAskFirstId(modes)
  const rename = (choice: Choice) =>
    choice.id === askFirstId ? { ...choice, label: 'Ask first' } : choice
  return { ...modes, choices: modes.choices.map(rename) }
}

export function hasChoice(setting: Setting | undefined, choiceId: string | undefined): boolean {
  return setting?.choices.some((choice) => choice.id === choiceId) ?? false
}

export function findAskFirstId(modes: Setting | undefined): string | undefined {
  return ASK_FIRST_MODE_IDS.find((id) => hasChoice(modes, id))
}

export function applyReport(options: ChatOptions, report: Report): ChatOptions {
  const modes = findSetting(report, 'mode') ?? findOlderModes(report) ?? options.modes
  return {
    ...options,
    models: findSetting(report, 'model') ?? options.models,
    modes: modes && nameAskFirst(modes),
  }
}

/** Gives back the same object when the update is about something else. */
export function applyUpdate(options: ChatOptions, update: SessionUpdate): ChatOptions {
  switch (update.sessionUpdate) {
    case 'available_commands_update':
      return { ...options, commands: update.availableCommands.map(toCommand) }
    case 'config_option_update':
      return applyReport(options, update)
    case 'current_mode_update':
      return {
        ...options,
        modes: options.modes && { ...options.modes, currentId: update.currentModeId },
      }
    default:
      return options
  }
}

import type { SlashCommand } from '@farperch/protocol'

import { foldForSearch } from '../../db/foldForSearch'

/** The earlier the query stands in a name, the higher that command comes. */
export function matchCommands(commands: SlashCommand[], query: string): SlashCommand[] {
  const wanted = foldForSearch(query)
  const placeIn = ({ name }: SlashCommand) => foldForSearch(name).indexOf(wanted)

  return commands
    .filter((command) => placeIn(command) >= 0)
    .sort((one, other) => placeIn(one) - placeIn(other))
}

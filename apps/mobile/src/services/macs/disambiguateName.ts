const ID_CHARACTERS_SHOWN = 4

interface NamedMac {
  bridgeId: string
  name: string
}

/** The Mac's name, with a short tag when another in the list has the same one. */
export function disambiguateName({ bridgeId, name }: NamedMac, listed: NamedMac[]): string {
  const isDuplicate = listed.some((other) => other.name === name && other.bridgeId !== bridgeId)
  return isDuplicate ? `${name} (${bridgeId.slice(0, ID_CHARACTERS_SHOWN).toUpperCase()})` : name
}

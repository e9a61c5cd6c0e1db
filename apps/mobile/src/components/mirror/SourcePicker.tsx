import { MAIN_DISPLAY, type ScreenSource, type ScreenSources } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import AppWindow from 'lucide-react-native/icons/app-window'
import { useState } from 'react'

import { useMac } from '../../hooks/common/useMac'
import { QueryView } from '../connection/QueryView'
import { ChoiceRows } from '../ui/ChoiceRows'
import { IconButton } from '../ui/IconButton'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { QualitySegments } from './QualityControls'

interface Props {
  source: ScreenSource
  onPick: (source: ScreenSource) => void
}

interface Choice {
  label: string
  description?: string
  source: ScreenSource
}

function toDisplayChoice({ id, name, isMain }: ScreenSources['displays'][number]): Choice {
  return isMain
    ? { label: name, description: 'Main display', source: MAIN_DISPLAY }
    : { label: name, source: { kind: 'display', id } }
}

function toWindowChoice(window: ScreenSources['windows'][number]): Choice {
  const label = window.title || window.app
  const description = label === window.app ? undefined : window.app
  return { label, description, source: { kind: 'window', ...window } }
}

/** Matches by id, as titles can change. A window from "Open the app" has no id, only names. */
function isShown(choice: ScreenSource, shown: ScreenSource): boolean {
  if (choice.kind === 'window' && shown.kind === 'window' && shown.id === undefined) {
    return choice.app === shown.app && choice.title === (shown.title ?? choice.title)
  }
  return choice.kind === shown.kind && choice.id === shown.id
}

function Section({ title, choices, source, onPick }: Props & { title: string; choices: Choice[] }) {
  if (choices.length === 0) return null

  const selectedIndex = choices.findIndex((choice) => isShown(choice.source, source))
  return (
    <>
      <Text role="heading" variant="label" tone="faint">
        {title}
      </Text>
      <ChoiceRows
        choices={choices.map((choice, index) => ({ ...choice, id: String(index) }))}
        selectedIds={[String(selectedIndex)]}
        onPick={(index) => onPick(choices[Number(index)]?.source ?? source)}
      />
    </>
  )
}

function SourceList({ source, onPick }: Props) {
  const { mirror } = useMac()
  const query = useQuery({
    queryKey: ['screenSources'],
    queryFn: mirror.feed.listSources,
    gcTime: 0,
  })

  return (
    <QueryView query={query} subject="the windows">
      {({ displays, windows }) => (
        <>
          <Section
            title="Windows"
            choices={windows.map(toWindowChoice)}
            source={source}
            onPick={onPick}
          />
          <Section
            title="Displays"
            choices={displays.map(toDisplayChoice)}
            source={source}
            onPick={onPick}
          />
        </>
      )}
    </QueryView>
  )
}

/** A button that opens the list of the Mac's windows and displays. */
export function SourcePicker({ source, onPick }: Props) {
  const [isOpen, setIsOpen] = useState(false)

  function pick(picked: ScreenSource): void {
    setIsOpen(false)
    onPick(picked)
  }

  return (
    <>
      <IconButton label="Windows and quality" icon={AppWindow} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="What to show" onClose={() => setIsOpen(false)}>
          <Text role="heading" variant="label" tone="faint">
            Quality
          </Text>
          <QualitySegments />
          <SourceList source={source} onPick={pick} />
        </Sheet>
      )}
    </>
  )
}

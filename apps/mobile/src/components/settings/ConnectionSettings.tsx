import type { ScreenQuality } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import Laptop from 'lucide-react-native/icons/laptop'
import Monitor from 'lucide-react-native/icons/monitor'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { useMac } from '../../hooks/common/useMac'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { PickerRow } from './PickerRow'
import { SwitchRow } from './SwitchRow'

const QUALITY_CHOICES: { id: ScreenQuality; label: string; description: string }[] = [
  { id: 'low', label: 'Low', description: 'Uses the least data' },
  { id: 'medium', label: 'Medium', description: 'Suits most networks' },
  { id: 'high', label: 'High', description: 'The sharpest text, for fast Wi-Fi' },
]

export function ConnectionSettings() {
  const navigation = useNavigation()
  const { settings, macs } = useApp()
  const values = useStore(settings.store)
  const macCount = useStore(macs.store, ({ macs }) => macs.length)
  const change = useAction(settings.change)
  const { mirror } = useMac()

  // The Screen tab may be at another quality, even when the setting itself does not change.
  const pickQuality = useAction((screenQuality: ScreenQuality) => {
    settings.change({ screenQuality })
    mirror.feed.setQuality(screenQuality)
  })

  return (
    <RowGroup>
      <SwitchRow
        title="Auto-reconnect"
        icon={RefreshCw}
        isOn={values.autoReconnect}
        onChange={(autoReconnect) => change.run({ autoReconnect })}
      />
      <PickerRow
        title="Screen quality"
        icon={Monitor}
        explanation="The Screen tab starts at this quality."
        choices={QUALITY_CHOICES}
        selectedId={values.screenQuality}
        onPick={pickQuality.run}
      />
      <Row
        aria-label={`Paired Macs, ${macCount}`}
        title="Paired Macs"
        value={String(macCount)}
        leading={<Icon glyph={Laptop} />}
        onPress={() => navigation.navigate('MacSwitcher')}
      />
    </RowGroup>
  )
}

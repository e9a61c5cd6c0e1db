import type { ApprovalOption } from '@farperch/protocol'
import { View } from 'react-native'

import { maxTextScales } from '../../theme'
import { Button } from '../ui/Button'
import { buttonRow } from '../ui/buttonRow'
import { Sentence } from '../ui/Sentence'

const SHORT_LABELS: Record<ApprovalOption['kind'], string> = {
  reject_always: 'Never',
  reject_once: 'Deny',
  allow_always: 'Always',
  allow_once: 'Allow once',
}

const LEFT_TO_RIGHT = Object.keys(SHORT_LABELS)

interface Props {
  options: ApprovalOption[]
  disabled: boolean
  onPick: (optionId: string) => void
}

export function ApprovalButtons({ options, disabled, onPick }: Props) {
  const usual = options.find(({ kind }) => kind === 'allow_once')
  // Where two options are of one kind, only the agent's own words tell them apart.
  const needsOwnWords = new Set(options.map(({ kind }) => kind)).size < options.length

  function renderButton(option: ApprovalOption) {
    return (
      <Button
        key={option.id}
        kind={option === usual ? 'primary' : 'secondary'}
        label={needsOwnWords ? option.label : SHORT_LABELS[option.kind]}
        accessibilityHint={option.label}
        disabled={disabled}
        onPress={() => onPick(option.id)}
        style={option === usual ? buttonRow.wideButton : buttonRow.button}
      />
    )
  }

  if (needsOwnWords) return options.map(renderButton)

  const always = options.find(({ kind }) => kind === 'allow_always')
  return (
    <>
      <View style={buttonRow.row}>
        {LEFT_TO_RIGHT.flatMap((kind) => options.filter((option) => option.kind === kind)).map(
          renderButton,
        )}
      </View>
      {always && (
        <Sentence
          variant="small"
          tone="faint"
          maxFontSizeMultiplier={maxTextScales.tight}
        >{`Always answers “${always.label}”.`}</Sentence>
      )}
    </>
  )
}

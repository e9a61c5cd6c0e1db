import { Text, type TextProps } from './Text'

/** A sentence of ours or the bridge's, in which commands stand between backticks. */
export function Sentence({ children, ...props }: TextProps & { children: string }) {
  return (
    <Text tone="secondary" selectable {...props}>
      {children.split('`').map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text
            key={index}
            variant="code"
            tone="warning"
            maxFontSizeMultiplier={props.maxFontSizeMultiplier}
          >
            {piece}
          </Text>
        ),
      )}
    </Text>
  )
}

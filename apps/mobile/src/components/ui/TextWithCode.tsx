import { Text, type TextProps } from './Text'

/** Renders a message from the app or the bridge. Text between backticks is styled as code. */
export function TextWithCode({ children, ...props }: TextProps & { children: string }) {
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

export function ChangeList(_props: { projectPath: string }) {
  return null
}

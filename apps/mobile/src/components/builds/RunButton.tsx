export function RunButton(_props: { projectPath: string }) {
  return null
}

export function LastBuild(_props: { projectPath: string }) {
  return null
}

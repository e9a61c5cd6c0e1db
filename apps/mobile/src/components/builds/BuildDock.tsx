export function BuildDock(_props: { projectPath: string }) {
  return null
}

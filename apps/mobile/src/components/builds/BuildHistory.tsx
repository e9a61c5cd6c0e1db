export function BuildHistory(_props: { projectPath: string }) {
  return null
}

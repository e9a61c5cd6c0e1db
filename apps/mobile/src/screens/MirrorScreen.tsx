export function MirrorScreen() {
  return null
}

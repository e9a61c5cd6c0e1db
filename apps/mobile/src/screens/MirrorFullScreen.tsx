export function MirrorFullScreen() {
  return null
}

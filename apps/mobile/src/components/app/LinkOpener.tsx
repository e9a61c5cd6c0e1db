export function LinkOpener() {
  return null
}

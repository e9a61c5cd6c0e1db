export function MacSwitcherScreen() {
  return null
}

export function DeskChatsScreen() {
  return null
}

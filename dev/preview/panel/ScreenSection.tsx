export function ScreenSection() {
  return null
}

export function WidgetSection() {
  return null
}

export const toOneLine = (text: string) => text.trim().replace(/\s+/g, ' ')

export const URL_SCHEME = 'farperch'

const APP_LINK = new RegExp(`^${URL_SCHEME}://(chat|build)/?(?:[?#]|$)`)

export interface WidgetUrls {
  chatUrl: string
  buildUrl: string
}

/** Any web page can open our scheme. Only the widget knows the key. */
export function createWidgetUrls(key: string): WidgetUrls {
  return { chatUrl: `${URL_SCHEME}://chat`, buildUrl: `${URL_SCHEME}://build?key=${key}` }
}

export function readLink(url: string): 'chat' | 'build' | undefined {
  return APP_LINK.exec(url.toLowerCase())?.[1] as 'chat' | 'build' | undefined
}

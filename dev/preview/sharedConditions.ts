import { createStore } from 'zustand/vanilla'

import { NORMAL_CONDITIONS } from '../phone/conditions'

const STORAGE_NAME = 'conditions'

function readSaved(): typeof NORMAL_CONDITIONS {
  return {
    ...NORMAL_CONDITIONS,
    ...(JSON.parse(localStorage.getItem(STORAGE_NAME) ?? '{}') as object),
  }
}

/** The panel and the app are two pages, which sync through localStorage. */
export const conditions = createStore(readSaved)

conditions.subscribe((current) => localStorage.setItem(STORAGE_NAME, JSON.stringify(current)))
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_NAME) conditions.setState(readSaved())
})

import type { TouchScript } from '../touchScripts'

const STEP_MS = 20
/** High enough not to collide with the mouse's pointer id. */
const FIRST_POINTER_ID = 100

export function findTrackpad(): HTMLElement | undefined {
  const app = document.querySelector('iframe')?.contentDocument
  return app?.querySelector<HTMLElement>('[data-testid="screen-surface"]') ?? undefined
}

export async function playTouches(trackpad: HTMLElement, script: TouchScript): Promise<void> {
  const { left, top, width, height } = trackpad.getBoundingClientRect()

  function dispatch(type: string, fingers: TouchScript[number] = []): void {
    fingers.forEach(({ x, y }, index) => {
      const place = { clientX: left + width / 2 + x, clientY: top + height / 2 + y }
      const finger = { pointerId: FIRST_POINTER_ID + index, pointerType: 'touch', buttons: 1 }
      trackpad.dispatchEvent(new PointerEvent(type, { ...place, ...finger, bubbles: true }))
    })
  }

  // A browser throws when asked to capture a synthetic pointer.
  const captureMethods = {
    setPointerCapture: () => undefined,
    releasePointerCapture: () => undefined,
  }
  Object.assign(trackpad, captureMethods)

  dispatch('pointerdown', script[0])
  for (const fingers of script) {
    dispatch('pointermove', fingers)
    await new Promise((resolve) => setTimeout(resolve, STEP_MS))
  }
  dispatch('pointerup', script.at(-1))

  for (const name of Object.keys(captureMethods)) Reflect.deleteProperty(trackpad, name)
}

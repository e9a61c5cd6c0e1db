// Here the bridge and the app compile together, and React Native's timers would hide Node's.
export {}

declare global {
  function setTimeout<Inputs extends unknown[]>(
    callback: (...inputs: Inputs) => void,
    delayMs?: number,
    ...inputs: Inputs
  ): NodeJS.Timeout
  function setInterval(callback: () => void, intervalMs: number): NodeJS.Timeout
}

/** Closes once and exits. Under npm, Ctrl-C arrives twice: from the terminal, and passed on by npm. */
export function closeOnSignals(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      closing ??= close().finally(() => process.exit())
    })
  }
}

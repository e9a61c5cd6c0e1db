/** For a test that expects errors to be logged. Gives the list that they go to. */
export function captureErrors(): unknown[] {
  const errors: unknown[] = []
  console.error = (error: unknown) => errors.push(error)
  return errors
}

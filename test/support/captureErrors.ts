/** Allows a test to log errors, and returns the list that collects them. */
export function captureErrors(): unknown[] {
  const errors: unknown[] = []
  console.error = (error: unknown) => errors.push(error)
  return errors
}

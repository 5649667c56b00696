/** A refused file. `message` is shown to the user unchanged, so it names the cause and the fix. */
export class ImportError extends Error {
  name = 'ImportError'
}

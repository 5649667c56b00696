/** Returns the message that a form shows under each invalid field: its first. */
export function getFieldErrors (schema, input) {
  const errors = {}
  for (const { path, message } of schema.safeParse(input).error?.issues ?? []) {
    errors[path[0]] ??= message
  }
  return errors
}

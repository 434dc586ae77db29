import type * as z from 'zod'
import { NoriaError } from './error'
import type { ErrorCode } from './errorMessages'

const CODE_BY_FIELD: Record<string, ErrorCode> = {
  bucket: 'invalid_bucket_name',
  key: 'invalid_key',
}

/** Throws a `NoriaError` whose hint is the message of the first validation issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const [issue] = result.error.issues
  const code = CODE_BY_FIELD[String(issue?.path[0])] ?? 'invalid_input'
  throw new NoriaError(code, { hint: issue?.message })
}

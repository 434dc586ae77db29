import * as z from 'zod'
import { parseInput } from '../lib/parseInput'
import type { OperationSource } from '../records/activity'
import type { EndpointDraft } from '../records/endpoint'
import { bucketNameSchema, keySchema } from '../s3/names'
import type { Provider } from '../s3/providers'
import type { TransferContext } from '../transfers/context'
import type { ParentFileGuard } from './parentFileGuard'

export type OperationContext = TransferContext & {
  endpoint: Pick<EndpointDraft, 'url' | 'defaultAcl' | 'buckets'>
  assertNoParentFile: ParentFileGuard
  provider: Provider
  source: OperationSource
}

/** Validates `input`, and returns the function that runs the operation on it. */
export type Operation<Input, Result> = (
  input: Input,
) => (context: OperationContext) => Promise<Result>

export function defineOperation<Schema extends z.ZodType, Result>(
  inputSchema: Schema,
  run: (input: z.output<Schema>, context: OperationContext) => Promise<Result>,
): Operation<z.input<Schema>, Result> {
  return (input) => {
    const validInput = parseInput(inputSchema, input)
    return (context) => run(validInput, context)
  }
}

export const bucketInputSchema = z.object({ bucket: bucketNameSchema })

export const fileInputSchema = bucketInputSchema.extend({ key: keySchema })

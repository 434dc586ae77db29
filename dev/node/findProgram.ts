import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

/** Returns the path of `name` in the first PATH directory that has it. */
export function findProgram(name: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter)
  return directories.map((directory) => join(directory, name)).find(existsSync)
}

import { readFile } from 'node:fs/promises';
import { z } from 'zod';

/** Reads a JSON Lines file whole, and names the first line that is not the expected shape. */
export async function readJsonLines<Line>(file: string, schema: z.ZodType<Line>, shape: string) {
  const readLine = (json: string, lineNumber: number) => {
    try {
      return schema.parse(JSON.parse(json));
    } catch (cause) {
      const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : 'It is not JSON.';
      throw new Error(`Line ${lineNumber} should be ${shape}. ${reason}`, { cause });
    }
  };
  return new TextDecoder()
    .decode(await readFile(file))
    .split('\n')
    .flatMap((json, index) => (json.trim() ? [readLine(json, index + 1)] : []));
}

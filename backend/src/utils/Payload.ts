import type { Readable } from 'node:stream'

/** An answer that is sent as it is: a file, a stream, or JSON that is already written. */
export default class Payload {
  constructor(
    readonly type: string,
    readonly content: Buffer | Readable,
    readonly headers: Record<string, string> = {},
  ) {}
}

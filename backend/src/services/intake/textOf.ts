import { isUtf8 } from 'node:buffer'
import iconv from 'iconv-lite'

const encodingOf = (bytes: Buffer): string => {
  if (bytes.includes(0)) {
    return 'utf-16'
  }
  if (isUtf8(bytes)) {
    return 'utf8'
  }
  const declared = /encoding=["']([\w-]+)/.exec(bytes.toString('latin1', 0, 200))?.[1]
  return declared && iconv.encodingExists(declared) ? declared : 'windows-1252'
}

/** A lead's bytes as text. XML names its own encoding, and older lead programs use that for Latin-1. */
export const textOf = (bytes: Buffer): string => iconv.decode(bytes, encodingOf(bytes))

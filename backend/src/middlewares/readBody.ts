import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { megabytes } from '@forecourt/rules'
import express, { type RequestHandler } from 'express'
import multer from 'multer'
import { invalid, tooLarge } from '@/utils/AppError'

const JSON_BYTES = 1024 * 1024

/** Room for the multipart framing around a file. */
const FRAMING_BYTES = 64 * 1024

// The Content-Type is ignored.
// Otherwise a body sent with the wrong one would be skipped, and the request would change nothing.
const parseJson = express.json({ limit: JSON_BYTES, type: () => true })

/** Deletes what `readFile` received. */
export const discardFile = (file: Express.Multer.File | undefined): Promise<void> | undefined =>
  file && rm(file.path, { force: true })

/** Refuses a body as soon as it is known to be over `bytes`. The readers themselves would first wait for all of it. */
export const capped =
  (bytes: number, overLimit: () => Error, read: RequestHandler): RequestHandler =>
  (request, response, next) => {
    if (Number(request.headers['content-length']) > bytes) {
      next(overLimit())
      return
    }
    let received = 0
    const count = (chunk: Buffer): void => {
      received += chunk.length
      if (received > bytes) {
        // Node does not tell an answered request that its connection has gone, and the reader would
        // keep its file for good.
        const end = (): unknown => request.destroy()
        request.socket.once('close', end)
        request.off('data', count).once('close', () => request.socket.off('close', end))
        next(overLimit())
      }
    }
    request.on('data', count)
    read(request, response, (error: unknown) => {
      request.off('data', count)
      return received > bytes ? discardFile(request.file) : next(error)
    })
  }

const jsonOverLimit = (): Error => tooLarge('errors.body_too_large', { limit: megabytes(JSON_BYTES) })

/** Reads a JSON body. A compressed one is held to the limit as it is unpacked. */
export const readJson = capped(JSON_BYTES, jsonOverLimit, (request, response, next) =>
  parseJson(request, response, (error?: { status?: number; message: string }) => {
    next(
      error?.status === 413 ? jsonOverLimit() : error && invalid('body', 'errors.unreadable', { cause: error.message }),
    )
  }),
)

/** Receives one file onto disk, where it stays until the answer has been sent. */
export const readFile = (bytes: number): RequestHandler => {
  const receive = multer({
    dest: tmpdir(),
    limits: { fileSize: bytes, files: 1, fields: 10, fieldSize: 10_000 },
    defParamCharset: 'utf8',
  }).single('file')
  const overLimit = (): Error => tooLarge('errors.file_too_large', { limit: megabytes(bytes) })

  return capped(bytes + FRAMING_BYTES, overLimit, (request, response, next) =>
    receive(request, response, (error: unknown) => {
      if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
        next(overLimit())
      } else if ((error as NodeJS.ErrnoException | undefined)?.syscall) {
        next(error)
      } else {
        next(request.file && !error ? undefined : invalid('file', 'errors.no_file'))
      }
    }),
  )
}

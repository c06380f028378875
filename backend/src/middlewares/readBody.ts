import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { megabytes } from '@forecourt/rules'
import express, { type RequestHandler } from 'express'
import multer from 'multer'
import { invalid, tooLarge } from '@/utils/AppError'

export const JSON_BYTES = 1024 * 1024

/** Room for the multipart framing around a file. */
const FRAMING_BYTES = 64 * 1024

// Whatever the Content-Type says: a body that was passed over would look like a request to change nothing.
const parseJson = express.json({ limit: JSON_BYTES, type: () => true })

/** Reads a JSON body. */
export const readJson: RequestHandler = (request, response, next) => parseJson(request, response, (error?: { status?: number, message: string }) => {
  if (error?.status === 413) {
    next(tooLarge('errors.body_too_large', { limit: megabytes(JSON_BYTES) }))
  } else {
    next(error && invalid('body', 'errors.unreadable', { cause: error.message }))
  }
})

/** Receives one file onto disk, where it stays until the answer has been sent. */
export const readFile = (bytes: number): RequestHandler => {
  const receive = multer({ dest: tmpdir(), limits: { fileSize: bytes, files: 1, fields: 10, fieldSize: 10_000 }, defParamCharset: 'utf8' }).single('file')
  const overLimit = (): Error => tooLarge('errors.file_too_large', { limit: megabytes(bytes) })

  return (request, response, next) => {
    if (Number(request.headers['content-length']) > bytes + FRAMING_BYTES) {
      next(overLimit())
      return
    }
    receive(request, response, (error: unknown) => {
      if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
        next(overLimit())
      } else if (request.file || (error as NodeJS.ErrnoException | undefined)?.syscall) {
        next(error)
      } else {
        next(invalid('file', 'errors.no_file'))
      }
    })
  }
}

/** Deletes what `readFile` received. */
export const discardFile = (file: Express.Multer.File | undefined): Promise<void> | undefined => file && rm(file.path, { force: true })

import { INTAKE_BYTES } from '@forecourt/contract'
import express, { type Request } from 'express'
import { textOf } from '@/services/intake/textOf'
import { invalid, tooLarge } from '@/utils/AppError'
import { capped } from './readBody'

const readBytes = express.raw({ limit: INTAKE_BYTES, type: () => true })

const overLimit = (): Error => tooLarge('intake.too_large', { limit: INTAKE_BYTES / 1024 })
const unreadable = ({ message }: Error): Error => invalid('body', 'errors.unreadable', { cause: message })

/** The content decides what a body is, since many tools send every kind under one Content-Type. */
const fieldsOf = async (request: Request): Promise<unknown> => {
  const bytes: Buffer = request.body ?? Buffer.alloc(0)
  if (request.is('multipart')) {
    const headers = { 'Content-Type': request.get('Content-Type') ?? '' }
    const form = await new Response(new Uint8Array(bytes), { headers }).formData()
    return Object.fromEntries(form)
  }
  const text = textOf(bytes).trim()
  if (text.startsWith('<')) {
    return { adf: text }
  }
  return /^[[{]/.test(text) ? JSON.parse(text) : Object.fromEntries(new URLSearchParams(text))
}

/** Reads a lead that is sent as JSON, a form or ADF XML. */
export const readIntake = capped(INTAKE_BYTES, overLimit, (request, response, next) =>
  readBytes(request, response, async (error?: Error & { status?: number }) => {
    if (error) {
      next(error.status === 413 ? overLimit() : unreadable(error))
      return
    }
    try {
      request.body = await fieldsOf(request)
    } catch (fault) {
      next(unreadable(fault as Error))
      return
    }
    next()
  }),
)

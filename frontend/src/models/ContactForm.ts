import { contactSchema } from '@forecourt/contract'
import type { z } from 'zod'

export const contactForm = contactSchema.pick({ name: true, phone: true, message: true })

export const blankContact: z.input<typeof contactForm> = { name: '', phone: '', message: '' }

import { fault, visitorBookingSchema } from '@forecourt/contract'
import { z } from 'zod'
import forms from '@/lang/forms'

export const bookingForm = visitorBookingSchema
  .pick({ name: true, phone: true, kind: true })
  .extend({ starts_at: z.string().refine(Boolean, fault(forms.pickTime)) })

export type Booking = z.output<typeof bookingForm>

export const blankBooking: z.input<typeof bookingForm> = { name: '', phone: '', kind: 'visit', starts_at: '' }

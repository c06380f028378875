import type { Phrases } from '@forecourt/contract'

export default {} satisfies Phrases

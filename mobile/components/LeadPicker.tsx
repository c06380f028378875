import type { Lead } from '@forecourt/contract'

const LeadPicker = (_props: { visible: boolean, onClose: () => void, onPick: (lead: Lead) => void, title?: string, exceptId?: string }): null => null

export default LeadPicker

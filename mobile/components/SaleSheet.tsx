import type { Lead } from '@forecourt/contract'

const SaleSheet = (_props: { visible: boolean, onClose: () => void, onSold?: () => void, vehicleId?: string, lead?: Lead, priceCents?: number }): null => null

export default SaleSheet

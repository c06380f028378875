import type { NewVehicle } from '@forecourt/contract'
import {
  CAR_CODES,
  type CarCode,
  carMatches,
  codeKey,
  identityKeys,
  likenessKey,
  plainCode,
  wallClockOf,
} from '@forecourt/rules'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import type { BusinessRow } from '@/models/Business'
import type { CarRow } from './carOf'

type Fields = Partial<NewVehicle>

/** A stored car that a row is about. With a `clash`, it has that code of the row's but is plainly another car. */
export interface Match {
  car: VehicleRow
  clash?: CarCode | 'id'
}

/** The key of a row's look-alikes; null when it says too little. */
export const likenessOf = ({ make, model, year, mileage }: Fields): string | null =>
  make && model && year && mileage !== undefined ? likenessKey({ make, model, year, mileage }) : null

const differ = (one?: string | null, other?: string | null): boolean =>
  Boolean(one && other) && plainCode(one ?? '') !== plainCode(other ?? '')

const isAnotherCar = (car: VehicleRow, { vin, make, model, year, plate, stock_number }: Fields): boolean => {
  if (vin && car.vin) {
    return vin !== car.vin
  }
  // Either may be a correction, but not both at once.
  if (year && year !== car.year && (differ(car.plate, plate) || differ(car.stock_number, stock_number))) {
    return true
  }
  const isNamed = (stored: string, given = ''): boolean =>
    !differ(stored, given) || carMatches(car, given.split(' ')[0] ?? '')
  return !isNamed(car.make, make) || !isNamed(car.model, model)
}

/** The cars that an import's rows may be about: those stored, and those that its earlier rows made. */
export class Lot {
  private readonly cars = new Map<string, VehicleRow>()
  private readonly idsByKey = new Map<string, Set<string>>()

  /** `codes` are those that the file gives for any car. */
  constructor(
    private readonly business: BusinessRow,
    private readonly codes: CarCode[],
  ) {}

  /** Reads the stored cars that some rows may be about. */
  async load(rows: CarRow[]): Promise<void> {
    const ours = { business_id: this.business._id, deleted: false }
    const codeKeys = rows.flatMap(({ fields }) => this.codes.flatMap((code) => codeKey(fields, code) ?? []))
    const likenesses = rows.flatMap(({ fields }) => likenessOf(fields) ?? [])
    const withoutCodes = Object.fromEntries(this.codes.map((code) => [code, null]))
    const ids = rows.flatMap(({ id }) => id ?? [])
    const byId = ids.length > 0 ? await Vehicle.find({ ...ours, _id: { $in: ids } }).lean() : []
    const byCode = await Vehicle.find({ ...ours, identity_keys: { $in: codeKeys } }).lean()
    const alike = await Vehicle.find({ ...ours, identity_keys: { $in: likenesses }, ...withoutCodes }).lean()
    for (const car of [...byId, ...byCode, ...alike].filter(({ _id }) => !this.cars.has(_id))) {
      this.put(car)
    }
  }

  /** Takes in a car, new or changed. */
  put(car: VehicleRow): void {
    const earlier = this.cars.get(car._id)
    for (const key of earlier ? identityKeys(earlier) : []) {
      this.idsByKey.get(key)?.delete(car._id)
    }
    this.cars.set(car._id, car)
    for (const key of identityKeys(car)) {
      this.idsByKey.set(key, (this.idsByKey.get(key) ?? new Set<string>()).add(car._id))
    }
  }

  /**
   * The car that a row is about. Of cars that nothing tells apart, the second such row is about the second, and so on.
   */
  find({ id = '', fields: row }: CarRow, twinsBefore: number): Match | undefined {
    const exported = this.cars.get(id)
    if (exported && !this.cameBack(exported, row)) {
      return { car: exported, clash: isAnotherCar(exported, row) ? 'id' : undefined }
    }
    const matches = CAR_CODES.flatMap((code) =>
      this.under(codeKey(row, code)).map((car): Match => ({ car, clash: isAnotherCar(car, row) ? code : undefined })),
    )
    const unsold = matches.filter(({ car }) => car.in_stock)
    const sold = matches.filter(({ car, clash }) => !car.in_stock && !clash && !this.cameBack(car, row))
    const byCode = unsold.find(({ clash }) => !clash) ?? unsold[0] ?? sold[0]
    const twin = byCode ? undefined : this.lookAlikes(row)[twinsBefore]
    return byCode ?? (twin && { car: twin })
  }

  private under(key: string | null): VehicleRow[] {
    return [...(this.idsByKey.get(key ?? '') ?? [])].flatMap((id) => this.cars.get(id) ?? [])
  }

  /** Whether a row is about a new stay of a sold car, as when it is traded back in. */
  private cameBack({ sold_at }: VehicleRow, { arrived_on }: Fields): boolean {
    return Boolean(sold_at && arrived_on && arrived_on > wallClockOf(sold_at, this.business.time_zone).date)
  }

  /** The cars that look like a row and have no code by which the file could name them, oldest first. */
  private lookAlikes(row: Fields): VehicleRow[] {
    return this.under(likenessOf(row))
      .filter((car) => this.codes.every((code) => !car[code]))
      .filter((car) => !differ(car.version, row.version) && !differ(car.color, row.color) && !this.cameBack(car, row))
      .sort((one, other) => one.created_at.getTime() - other.created_at.getTime())
  }
}

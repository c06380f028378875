import type { stockFileApi } from '@forecourt/contract'
import * as ExportService from '@/services/stockFiles/ExportService'
import * as ImportService from '@/services/stockFiles/ImportService'
import type { Handler } from './handler'

export const importFile: Handler<typeof stockFileApi.import> = async ({ caller, query, file, commit, commitPart }) => {
  if (query.dry_run) {
    return ImportService.preview(caller, file, query)
  }
  const finish = await ImportService.run(caller, file, query, commitPart)
  return commit(finish)
}

export const exportFile: Handler<typeof stockFileApi.export> = async ({ caller, query }) =>
  ExportService.csv(caller, query)

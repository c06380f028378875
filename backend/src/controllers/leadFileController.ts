import type { leadFileApi } from '@forecourt/contract'
import * as ExportService from '@/services/leadFiles/ExportService'
import * as ImportService from '@/services/leadFiles/ImportService'
import type { Handler } from './handler'

export const importFile: Handler<typeof leadFileApi.import> = async ({ caller, query, file, commit, commitPart }) => {
  if (query.dry_run) {
    return ImportService.preview(caller, file, query)
  }
  const result = await ImportService.run(caller, file, query, commitPart)
  return commit(async () => result)
}

export const exportFile: Handler<typeof leadFileApi.export> = ({ caller, query }) => ExportService.csv(caller, query)

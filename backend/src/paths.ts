import path from 'node:path'
import { fileURLToPath } from 'node:url'

/** Where the builds are. This file and its bundle in dist/server both lie two folders below the package's root. */
export const DIST_DIR = path.resolve(fileURLToPath(import.meta.url), '../../../dist')

const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs')
const path = require('node:path')
const subsetFont = require('subset-font')

const SET = '@expo/vector-icons/build/vendor/react-native-vector-icons'
const FONT = require.resolve(`${SET}/Fonts/MaterialCommunityIcons.ttf`)
const GLYPHS = require.resolve(`${SET}/glyphmaps/MaterialCommunityIcons.json`)
const APP = path.join(__dirname, '..')
const FOLDERS = ['components', 'config', 'hooks', 'navigation', 'screens', 'services', 'stores', 'utils']

/**
 * Every quoted word in the app's source. An icon's name is one of them, since ESLint refuses one that is put together.
 */
const quotedWords = () =>
  new Set(
    FOLDERS.flatMap((folder) =>
      readdirSync(path.join(APP, folder), { recursive: true }).map((file) => path.join(APP, folder, file)),
    )
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []),
  )

/**
 * Cuts the icon font and its table of names down to the icons that the app names.
 * Answers each new file under the path of the one it replaces.
 */
module.exports = async () => {
  const words = quotedWords()
  const used = Object.entries(require(GLYPHS)).filter(([name]) => words.has(name))
  const folder = path.join(APP, 'dist/icons')
  const files = { [FONT]: path.join(folder, 'icons.ttf'), [GLYPHS]: path.join(folder, 'icons.json') }
  mkdirSync(folder, { recursive: true })
  writeFileSync(files[GLYPHS], JSON.stringify(Object.fromEntries(used)))
  writeFileSync(
    files[FONT],
    await subsetFont(readFileSync(FONT), String.fromCodePoint(...used.map(([, code]) => code))),
  )
  return files
}

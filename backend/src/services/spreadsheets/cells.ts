/**
 * How a cell starts when a spreadsheet would take it for a formula, a number or a date.
 * A text that has apostrophes of its own before that is marked too, so that the import removes only ours.
 */
const NOT_TEXT = /^'*[=+\-@\t\r\d＝＋－＠]/

/** Writes a text so that a spreadsheet opens it as text. */
export const asText = (text: string): string => (NOT_TEXT.test(text) ? `'${text}` : text)

/** A cell's text, without the marks that keep it text in a spreadsheet: ours, and Excel's ="…". */
export const textOf = (cell: string): string => {
  const text = cell.trim().replace(/^="(.*)"$/, '$1')
  return text.startsWith("'") && NOT_TEXT.test(text) ? text.slice(1) : text
}

/** The start of a long cell, for quoting it in a message. */
export const excerptOf = (cell: string, longest = 24): string =>
  cell.length > longest ? `${cell.slice(0, longest)}…` : cell

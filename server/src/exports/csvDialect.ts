import type { Options } from 'csv-stringify/sync';

// Where the list separator is a semicolon, a spreadsheet starts a new cell at one, even inside our quotes.
const withoutInnerFormulas = (text: string) => text.replace(/[;\t\r\n](?=[\s"]*[=+@-])/g, "$&'");

/** CSV in which a spreadsheet takes nobody's text for a formula. */
export const csvDialect = (columns: readonly string[]): Options => ({
  columns: [...columns],
  record_delimiter: 'windows',
  quote_record_delimiter: true,
  escape_formulas: true,
  cast: { string: withoutInnerFormulas },
});

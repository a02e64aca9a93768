import { urlOf } from '@safety/contract';
import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';

/** The person, with the `Accept-Language` for their exports and PDFs. */
export const reading = (person, reads: string) => ({ ...person, reads });

export const headersOf = ({ token, reads }) => ({
  authorization: `Bearer ${token}`,
  ...(reads && { 'accept-language': reads }),
});

export const requestExport = (server, person, endpoint, query = {}) =>
  fetch(urlOf({ serverUrl: server.url }, endpoint, { query }), {
    headers: headersOf(person),
  });

export async function exportFile(...request) {
  const response = await requestExport(...request);
  if (!response.ok) throw new Error(await response.text());
  return Buffer.from(await response.arrayBuffer());
}

/** The rows of a CSV or XLSX file, each by its headings. */
export async function recordsIn(file: Buffer) {
  const isZip = file.toString('latin1', 0, 2) === 'PK';
  const [headings, ...rows] = isZip
    ? (await readExcelFile(file))[0].data
    : parse(file, { bom: true, delimiter: /[,;]/.exec(file.toString())[0] });
  return rows.map((row) => Object.fromEntries(headings.map((heading, at) => [heading, row[at]])));
}

export const exported = async (...request) => recordsIn(await exportFile(...request));

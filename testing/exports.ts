import { urlOf } from '@safety/contract';
import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';

/** The person, with the `Accept-Language` for their exports and PDFs. */
export const reading = (person, reads: string) => ({ ...person, reads });

/** Calls an endpoint that answers bytes. */
export const ask = (server, person, endpoint, { body, ...parts }, signal?) =>
  fetch(urlOf({ serverUrl: server.url }, endpoint, parts), {
    method: endpoint.method,
    headers: {
      authorization: `Bearer ${person.token}`,
      ...(person.reads && { 'accept-language': person.reads }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
    signal,
  });

export async function bytesOf(asked: Response | Promise<Response>) {
  const response = await asked;
  if (!response.ok) throw new Error(await response.text());
  return Buffer.from(await response.arrayBuffer());
}

export const requestExport = (server, person, endpoint, query = {}) =>
  ask(server, person, endpoint, { query });

export const exportFile = (...request) => bytesOf(requestExport(...request));

/** The rows of a CSV or XLSX file, each by its headings. */
export async function recordsIn(file: Buffer) {
  const isZip = file.toString('latin1', 0, 2) === 'PK';
  const [headings, ...rows] = isZip
    ? (await readExcelFile(file))[0].data
    : parse(file, { bom: true, delimiter: /[,;]/.exec(file.toString())[0] });
  return rows.map((row) => Object.fromEntries(headings.map((heading, at) => [heading, row[at]])));
}

export const exported = async (...request) => recordsIn(await exportFile(...request));

import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { findTable } from '../find-table';
import { Table } from '../table';
import { readCsv } from './csv';
import { readDate } from './dates';
import { matrixHeading } from './headings';

describe('a date', () => {
  test.each([
    '2027-03-14',
    '2027/3/14',
    '20270314',
    '14/03/2027',
    '3/14/27',
    '14.03.2027',
    '14-Mar-27',
    '14MAR2027',
    'March 14, 2027',
    'Sunday, March 14th, 2027',
    '14 mars 2027',
    'le dimanche 14 mars 2027 à 9 h 05',
    '14 de marzo de 2027',
    'domingo, 14 de marzo del 2027 a las 9:05',
    '14/03/2027 12:00:00 a. m.',
    '2027-Mar-14',
    '2027-03-14T23:30:00-08:00',
    '3/14/2027 12:00:00 AM',
  ])('%s is 14 March 2027, and nothing else', (text) => {
    expect(new Set(Object.values(readDate(text)).filter(Boolean))).toEqual(new Set(['2027-03-14']));
  });

  test('that could be either way round has both readings', () => {
    expect(readDate('03/04/2027')).toEqual({
      'day-first': '2027-04-03',
      'month-first': '2027-03-04',
    });
  });

  test.each(['27/03/14', '27-03-14', '27.3.14'])('%s may begin with its year', (text) => {
    expect(readDate(text)).toEqual({ 'day-first': '2014-03-27', 'year-first': '2027-03-14' });
  });

  test.each([
    ['soon', 'not a date'],
    ['booked Feb 12', 'not a date'],
    ['#N/A', 'not a date'],
    ['X', 'not a date'],
    ['Mar-27', 'not a date'],
    ['2027-03-14?', 'not a date'],
    ['14 jui 2027', 'not a date'],
    ['46460', 'a number'],
    ['30/02/2027', 'does not exist'],
    ['1/0/1900', 'does not exist'],
    ['1902-12-30', 'before 1904'],
    ['30-Dec-00', 'four digits'],
    ['9999-12-31', 'after the year'],
  ])('%s is refused', (text, reason) => {
    expect(readDate(text)).toContain(reason);
  });
});

test.each([
  ['First Aid', { name: 'First Aid' }],
  ['First Aid - Expiry Date', { name: 'First Aid', holds: 'expiresOn' }],
  ['H2S Alive (date completed)', { name: 'H2S Alive', holds: 'issuedOn' }],
  ['Date d’expiration du SIMDUT', { name: 'SIMDUT', holds: 'expiresOn' }],
  ['Emisión: Trabajo en alturas', { name: 'Trabajo en alturas', holds: 'issuedOn' }],
  ['SIMDUT (émission)', { name: 'SIMDUT', holds: 'issuedOn' }],
  ['Acoustic Emission', { name: 'Acoustic Emission' }],
  ['Due diligence', { name: 'Due diligence' }],
  ['Forklift training date', { name: 'Forklift training' }],
])('the matrix heading %s', (heading, meaning) => {
  expect(matrixHeading(heading)).toEqual(meaning);
});

const FILES = {
  people: [
    ['Name', 'E-mail', 'Employee No.'],
    ['Côté, Hélène', 'helene@example.com', '00042'],
    ['Núñez, José', '', '7'],
  ],
  certificates: [
    ['Employee', 'Course', 'Expiry date (dd/mm/yyyy)'],
    ['Côté, Hélène', 'Sécurité, niveau 1', '28/02/2027'],
    ['Núñez, José', 'First aid', ''],
  ],
  assets: [
    ['Name', 'Serial', 'Unit #'],
    ['Hebebühne', '00042', 'L-1'],
    ['Échelle, 6"', '', 'L-2'],
  ],
};

const csv = (rows, separator = ',', end = '\n') =>
  rows
    .map((row) =>
      row
        .map((cell) => (cell.includes(separator) ? `"${cell.replaceAll('"', '""')}"` : cell))
        .join(separator),
    )
    .join(end);

const SAVED_AS = {
  'Excel on Windows in Europe': (rows) => iconv.encode(csv(rows, ';', '\r\n'), 'windows-1252'),
  'Unicode text': (rows) => iconv.encode(csv(rows, '\t', '\r\n'), 'utf-16'),
  'UTF-8 with a mark': (rows) => `\ufeff${csv(rows)}`,
  'old Mac lines': (rows) => csv(rows, ',', '\r'),
  'spaces after commas': (rows) => csv(rows, ', '),
  capitals: ([head, ...rows]) => csv([head.map((cell) => cell.toUpperCase()), ...rows]),
  'empty rows': (rows) => `\n,,\n${csv(rows, ',', '\n\n , ,\n')}`,
  titles: (rows) => `sep=;\nRidgeline, Ltd.\nName:;Crew list, March\n\n${csv(rows, ';')}`,
  'a page break and a total': ([head, a, b]) => csv([head, a, head, b, ['Total', '2']]),
};

function read(kind, content) {
  const rows = [];
  readCsv(kind, Buffer.from(content), (cells) => {
    if (cells.some(Boolean)) rows.push({ cells, span: cells.length });
  });
  const table = new Table(kind, findTable(kind, { name: '', rows }));
  return [table.columns.map(({ field }) => field), ...table.grid.rows.map(({ cells }) => cells)];
}

describe.each([
  ['people', ['person', 'email', 'employeeNumber']],
  ['certificates', ['person', 'certificate', 'expiresOn']],
  ['assets', ['asset', 'serial', 'tag']],
])('%s are read alike from a file with', (kind, fields) => {
  test.each(Object.keys(SAVED_AS))('%s', (way) => {
    expect(read(kind, SAVED_AS[way](FILES[kind]))).toEqual([fields, ...FILES[kind].slice(1)]);
  });
});

test.each(['utf8', 'windows-1252'])('accents far down a file in %s are read', (encoding) => {
  const names = ['Hélène Côté', 'Zoë O’Brien'];
  const text = `Name,Job title\n${'Al Bell,Driver of the van\n'.repeat(20_000)}${names.join('\n')}`;
  expect(read('people', iconv.encode(text, encoding)).slice(-2).flat()).toEqual(names);
});

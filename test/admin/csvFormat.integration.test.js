import Papa from 'papaparse';
import { formatCsvRow, SKIPPED } from '../../admin/export/csvFormat.js';

function formatCell(cell) {
  return Papa.parse(formatCsvRow([cell], {}), { delimiter: ',' }).data[0][0];
}

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' =1', '\n=1', '\tx', '＝1'])(
  'escapes the formula %j',
  text => {
    expect(formatCell(text)).toBe(`'${text}`);
  },
);

test.each(['007', '11.10', '1e5', '3/4', '10:30', '1234567890123456'])(
  'escapes %j, which Excel would convert',
  text => {
    expect(formatCell(text)).toBe(`'${text}`);
  },
);

test.each(['Gulu', 'العربية', '12', '-99', '2 rooms', 'a, "b"\nc'])(
  'leaves %j unchanged',
  text => {
    expect(formatCell(text)).toBe(text);
  },
);

test('escapes a leading apostrophe, so that removing one restores any text', () => {
  expect(formatCell("'s-Hertogenbosch")).toBe("''s-Hertogenbosch");
});

test('tells the skipped marker from the same text in an answer', () => {
  expect([SKIPPED, '[skipped]'].map(formatCell)).toEqual([
    '[skipped]',
    "'[skipped]",
  ]);
});

test('writes negative numbers and zero as numbers, and blanks as empty cells', () => {
  expect(formatCsvRow([-2.5, 0, null, undefined], {})).toBe('-2.5,0,,\r\n');
});

test('writes semicolons with decimal commas', () => {
  expect(formatCsvRow([-2.5, 'a.b'], { hasDecimalComma: true })).toBe(
    '-2,5;a.b\r\n',
  );
});

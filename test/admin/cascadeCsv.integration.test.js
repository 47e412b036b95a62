import { parseCascadeCsv } from '../../admin/cascadeLists/cascadeCsv.js';

const CSV = [
  'Region,Region code,Local Area,Local Area code',
  'North,01,Gulu,0101',
  'North,01,Lira,0102',
  'Capital,02,,',
].join('\n');

const getIdsByLabel = csv =>
  Object.fromEntries(
    parseCascadeCsv(csv).nodes.map(({ id, label }) => [label, id]),
  );

test('uses codes as ids, with leading zeros, and lets a row end early', () => {
  expect(parseCascadeCsv(CSV)).toEqual({
    levels: ['Region', 'Local Area'],
    nodes: [
      { id: '01', parentId: null, label: 'North' },
      { id: '02', parentId: null, label: 'Capital' },
      { id: '0101', parentId: '01', label: 'Gulu' },
      { id: '0102', parentId: '01', label: 'Lira' },
    ],
  });
});

test.each([
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['CRLF', CSV.replaceAll('\n', '\r\n')],
  ['blank rows', `\n${CSV.replaceAll('\n', '\n\n,,,\n')}\n`],
  ['padded cells', CSV.replaceAll(',', ' ,\u00a0')],
  ['an empty last column', CSV.replace(/$/gm, ',')],
  ['a short last row', CSV.replace(/,,$/, '')],
  ['a repeated row', `${CSV}\nNorth,01,Gulu,0101`],
  ['an upper-case header', CSV.replace(/.*/, header => header.toUpperCase())],
  ['a lower-case header', CSV.replace(/.*/, header => header.toLowerCase())],
])('gives the same list with %s', (_description, csv) => {
  expect(parseCascadeCsv(csv)).toEqual(parseCascadeCsv(CSV));
});

test('keeps commas in the labels of a semicolon file', () => {
  const { nodes } = parseCascadeCsv('Region;Town\nNorth;Rao, east, upper');
  expect(nodes[1].label).toBe('Rao, east, upper');
});

test('keeps derived ids when rows are inserted and reordered', () => {
  expect(
    getIdsByLabel('A,B\nWest,Hoima\nNorth,Lira\nNorth,Gulu'),
  ).toMatchObject(getIdsByLabel('A,B\nNorth,Gulu\nWest,Hoima'));
});

test('derives distinct ids for one label under two parents', () => {
  const { nodes } = parseCascadeCsv('A,B\nNorth,Centre\nWest,Centre');
  expect(new Set(nodes.map(node => node.id)).size).toBe(4);
});

test('keeps two siblings that share a label but not a code', () => {
  const { nodes } = parseCascadeCsv('Town,Town code\nLira,1\nLira,2');
  expect(nodes.map(node => node.id)).toEqual(['1', '2']);
});

test('prefixes the parent id to relative codes', () => {
  const csv = 'A,A code,B,B code\nNorth,01,Gulu,01\nWest,02,Hoima,01';
  const { nodes } = parseCascadeCsv(csv, { hasRelativeCodes: true });
  expect(nodes.map(node => node.id)).toEqual(['01', '02', '01.01', '02.01']);
});

test('selects and orders columns by levelNames', () => {
  const csv = 'Town,Remarks,Region\nGulu,checked,North';
  expect(parseCascadeCsv(csv, { levelNames: ['region', 'Town'] })).toEqual(
    parseCascadeCsv('Region,Town\nNorth,Gulu'),
  );
});

test.each([
  ['a title row', `Districts\n${CSV}`, /Row 2: .*title row/],
  ['a padded title row', `Districts,,,\n${CSV}`, /Row 2: .*title row/],
  ['a title row above semicolons', 'Districts\nA;B\nx;y', /Row 2: .*title row/],
  ['a repeated header', `${CSV}\n${CSV}`, /Row 5: .*repeats the header/],
  ['a repeated column', 'A,a\nx,y', /Row 1: .*"a" twice/],
  ['a code column without its level', 'A,B code\nx,1', /no "B" column/],
  ['a gap between levels', 'A,B,C\n\nx,,z', /Row 3: "B" is blank/],
  [
    'a label without its code',
    `${CSV}\nWest,,,`,
    /Row 5: Region "West" has no code/,
  ],
  [
    'a code without its label',
    `${CSV}\n,03,,`,
    /Row 5: Region code "03" has no label/,
  ],
  [
    'one code with two labels',
    `${CSV}\nWest,01,,`,
    /Row 5: .*"North" in row 2/,
  ],
  [
    'one code under two parents',
    `${CSV}\nWest,03,Gulu,0101`,
    /Row 5: .*--relative-codes/,
  ],
  [
    'two spellings of a label',
    'A,B\nNorth,x\nNORTH,y',
    /Row 3: .*"North" in row 2/,
  ],
  ['a constant column', 'A,Remarks\nx,ok\ny,ok\nz,ok', /"Remarks" .*--levels/],
  [
    'an unterminated quote',
    'A,B\nx,"y\nz,w',
    /Row 2: Quoted field unterminated/,
  ],
  ['an overlong cell', `A\n${'x'.repeat(201)}`, /Row 2: .*the limit is 200/],
  ['a header alone', 'A,B', /at least one entry/],
  ['an empty file', '', /at least one entry/],
])('refuses %s', (_description, csv, expectedMessage) => {
  expect(() => parseCascadeCsv(csv)).toThrow(expectedMessage);
});

test('refuses the first node above 250,000', () => {
  const rows = Array.from({ length: 250010 }, (_value, index) => `n,${index}`);
  expect(() => parseCascadeCsv(`A,A code\n${rows.join('\n')}`)).toThrow(
    'Row 250002: The list exceeds the limit of 250000 nodes.',
  );
});

import { createLabelSearch, findDuplicateLabels } from './search.js';

const toItems = labels => labels.map(label => ({ label }));

test.each([
  ['sao', 'São Paulo'],
  ['THIES', 'Thiès'],
  ['paulo sao', 'São Paulo'],
  ['da nang', 'Đà Nẵng'],
  ['istanbul', 'İstanbul'],
  ["n'djamena", 'N’Djaména'],
  ['احمد', 'أَحْمَد'],
])('the query %j finds only %j', (query, label) => {
  const search = createLabelSearch(toItems([label, 'Lagos']));
  expect(search(query)).toEqual([{ label }]);
});

test('a blank query keeps every item', () => {
  const items = toItems(['Lagos', 'Kano']);
  expect(createLabelSearch(items)(' ')).toBe(items);
});

test('treats a query as text, not as a pattern', () => {
  expect(createLabelSearch(toItems(['Lagos']))('.*')).toEqual([]);
});

test('finds the labels that occur more than once', () => {
  const labels = findDuplicateLabels(toItems(['Kano', 'Lagos', 'Kano']));
  expect([...labels]).toEqual(['Kano']);
});

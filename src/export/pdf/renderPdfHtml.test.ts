import {renderPdfHtml} from './renderPdfHtml';
import {wrapText} from './wrapText';

function renderPages(rowCount, text = 'Text') {
  const html = renderPdfHtml({
    title: text,
    fields: [{label: text, value: text}],
    figures: [{label: text, value: text}],
    tables: [
      {
        title: text,
        note: text,
        columns: [{label: 'Header'}, {label: text, isNumeric: true}],
        rows: Array.from({length: rowCount}, (_, index) => ({
          cells: [`Row ${index} ${text}`, text],
          details: [text],
        })),
        totalCells: ['Sum', text],
      },
    ],
    signerLabels: [`Signer ${text}`],
    footerLines: [text, text],
  });
  return html.split('<section class="page">').slice(1);
}

it.each([
  [0, 1],
  [16, 1],
  [17, 2],
])('paginates %i rows into %i pages', (rowCount, pageCount) => {
  expect(renderPages(rowCount)).toHaveLength(pageCount);
});

it('keeps the total and the signatures on the page of the last row', () => {
  expect(renderPages(17)[1].match(/Row \d+|Sum|Signer/g)).toEqual([
    'Row 16',
    'Sum',
    'Signer',
  ]);
});

it('prints every row once, in order', () => {
  expect(
    renderPages(500)
      .join('')
      .match(/Row \d+/g),
  ).toEqual(Array.from({length: 500}, (_, index) => `Row ${index}`));
});

it('repeats the column headers and numbers each page', () => {
  expect(
    renderPages(50).map(page => page.match(/Header|Page \d of \d/g)),
  ).toEqual([
    ['Header', 'Page 1 of 3'],
    ['Header', 'Page 2 of 3'],
    ['Header', 'Page 3 of 3'],
  ]);
});

it('escapes markup in every text', () => {
  const html = renderPages(50, '<b>').join('');

  expect(html).toContain('Row 0 &lt;b&gt;');
  expect(html).not.toContain('<b>');
});

describe('wrapText', () => {
  it.each([
    ['breaks at spaces', 'Air assault and hoist', ['Air assault', 'and hoist']],
    ['splits a word that exceeds the line', 'WWWWWWWW', ['WWWWW', 'WWW']],
    ['collapses line breaks', 'a\n\n\nb', ['a b']],
    ['keeps surrogate pairs whole', '🚁🚁🚁🚁', ['🚁🚁🚁', '🚁']],
  ])('%s', (_description, text, expected) => {
    expect(wrapText(text, 60)).toEqual(expected);
  });
});

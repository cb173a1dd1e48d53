import {completeTask} from '../../task';
import {parseCsvLines} from './parseCsvLines';

const parseText = text => completeTask(parseCsvLines(text.split('\n'), ',', 0));

it('numbers rows by the line on which they start', () => {
  const rows = parseText('a,"b\nc"\n\n , \nd,e');

  expect(rows).toMatchObject([
    {line: 1, cells: ['a', 'b\nc']},
    {line: 5, cells: ['d', 'e']},
  ]);
});

it('keeps multi-line cells whole across batches', () => {
  const rows = parseText('a,"b\nc\nd"\n'.repeat(1000));

  expect(rows.filter(({cells}) => cells[1] === 'b\nc\nd')).toHaveLength(1000);
  expect(rows.at(-1).line).toBe(2998);
});

it('keeps a cell that is longer than a batch whole', () => {
  const rows = parseText(`a,"${'b\n'.repeat(2000)}"\nc,d`);

  expect(rows.map(row => row.line)).toEqual([1, 2002]);
});

it.each(['a,"b\nc,d\ne,f', 'a,"b\nc,d\ne,"f"', 'a,"b" c\nc,d\ne,"f"'])(
  'confines the unmatched quote in %j to its line',
  text => {
    expect(parseText(text).map(row => row.hasUnmatchedQuote)).toEqual([
      true,
      false,
      false,
    ]);
  },
);

it('keeps the dated rows between two ditto marks', () => {
  const rows = parseText('4/7/26,1.0,"\n4/8/26,1.1,\n4/9/26,1.2,"');

  expect(rows.map(row => row.hasUnmatchedQuote)).toEqual([true, false, true]);
});

it('keeps a multi-line cell that precedes the date', () => {
  expect(parseText('"a\nb",4/7/26,1.0')).toMatchObject([
    {cells: ['a\nb', '4/7/26', '1.0']},
  ]);
});

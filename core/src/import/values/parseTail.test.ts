import {parseTail} from './parseTail';

it.each([
  ['0903001', '0903001'],
  ["'0903001", '0903001'],
  ['="0903001"', '0903001'],
  ['1120001.0', '1120001'],
  ['1,120,000', '1120000'],
  ['11-20001', '11-20001'],
  ['N912LM', 'N912LM'],
])('reads %s as %s', (text, expected) => {
  expect(parseTail(text)).toBe(expected);
});

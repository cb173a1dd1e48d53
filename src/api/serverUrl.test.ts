import {parseServerUrl} from './serverUrl';

it.each([
  ['sync.example.com', 'https://sync.example.com'],
  [' HTTPS://Sync.Example.com:8443/Api/ ', 'https://sync.example.com:8443/Api'],
  ['http://sync.example.com', null],
  ['HTTP://sync.example.com', null],
  ['ftp://sync.example.com', null],
  ['https://user@sync.example.com', null],
  ['https://sync.example.com?key=1', null],
  ['https://', null],
  ['', null],
])('parses %j as %j in a release build', (text, expected) => {
  expect(parseServerUrl(text, false)).toBe(expected);
});

it('accepts http when isHttpAllowed is true', () => {
  expect(parseServerUrl('http://localhost:5173/api', true)).toBe(
    'http://localhost:5173/api',
  );
});

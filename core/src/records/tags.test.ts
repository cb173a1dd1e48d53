import {normalizeTags} from './tags';

describe('normalizeTags', () => {
  it('keeps the first spelling of tags that differ in case', () => {
    expect(normalizeTags(['MEDEVAC', 'medevac'])).toEqual(['MEDEVAC']);
  });

  it('removes blank tags', () => {
    expect(normalizeTags([' Hoist ', ' '])).toEqual(['Hoist']);
  });
});

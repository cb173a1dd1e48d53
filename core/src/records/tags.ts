import {createTextSchema} from './recordFields';

export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 30;

export const tagSchema = createTextSchema(MAX_TAG_LENGTH).min(1);

/** Returns the key by which tags are compared. */
export function getTagKey(tag: string): string {
  return tag.trim().toLowerCase();
}

export function hasTag(tags: readonly string[], tag: string): boolean {
  const key = getTagKey(tag);
  return tags.some(candidate => getTagKey(candidate) === key);
}

/** Trims tags and removes blanks and duplicates; the first spelling is kept. */
export function normalizeTags(tags: readonly string[]): string[] {
  const uniqueTags: string[] = [];
  for (const tag of tags) {
    const trimmedTag = tag.trim();
    if (trimmedTag !== '' && !hasTag(uniqueTags, trimmedTag)) {
      uniqueTags.push(trimmedTag);
    }
  }
  return uniqueTags;
}

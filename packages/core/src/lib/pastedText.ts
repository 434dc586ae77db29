// Soft hyphens, zero-width characters and direction marks, which web pages and chat apps add.
const INVISIBLE_CHARACTERS = /[\u00ad\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

/** Cleans technical text such as a URL or an access key. Object keys are never cleaned. */
export function trimPastedText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim()
}

/** Converts a choice as people type it, such as " Public Read", to its kebab-case value. */
export function normalizeChoice(text: string): string {
  return trimPastedText(text)
    .toLowerCase()
    .replace(/[\s_]+/g, '-')
}

/** Keeps a phone number, address, postcode or time range in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Lets user-entered `text` take its own direction inside a sentence. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Removes the invisible direction controls that accompany text pasted from right-to-left apps. */
export function stripDirectionMarks(text: string): string {
  return text.replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '');
}

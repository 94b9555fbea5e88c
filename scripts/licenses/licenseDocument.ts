import type { LicenseSource } from './licenseSources';

const RULE_LINE_PATTERN = /^[ \t]*[-=*]{3,}[ \t]*$/gm;
const PARAGRAPH_BREAK_PATTERN = /\n\s*\n|\n(?=[ \t]*Copyright (?:\(c\)|©|\d))/;

/** Joins hard-wrapped lines, so that the text wraps to the width of a phone. */
export function splitParagraphs(text: string): string[] {
  return text
    .replaceAll('\r', '')
    .replace(RULE_LINE_PATTERN, '')
    .split(PARAGRAPH_BREAK_PATTERN)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Stores each distinct paragraph once: most licences differ only in their copyright line. */
export function createLicenseDocument(sources: readonly LicenseSource[]) {
  const paragraphs = [...new Set(sources.flatMap(({ text }) => splitParagraphs(text)))];
  const notices = sources.map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndices: splitParagraphs(text).map(paragraph => paragraphs.indexOf(paragraph)),
  }));
  return { notices, paragraphs };
}

// Each content test checks one rule over all records and expects an empty list of violations.
import type { ZodType } from 'zod/v3';
import { IMAGE_LOADERS } from '../../assets/images';

interface Identified {
  id: string;
}

/** Returns the ids of the `records` for which `isValid` is false. */
export function findInvalidIds<Item extends Identified>(
  records: readonly Item[],
  isValid: (record: Item) => boolean,
): string[] {
  return records.filter(record => !isValid(record)).map(record => record.id);
}

/** Returns one `<id>.<field>: <message>` line for each violation of `schema`. */
export function findSchemaErrors(records: readonly Identified[], schema: ZodType): string[] {
  return records.flatMap(record => {
    const issues = schema.safeParse(record).error?.issues ?? [];
    return issues.map(issue => `${[record.id, ...issue.path].join('.')}: ${issue.message}`);
  });
}

export function findDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

export function hasBundledImage(record: { image: string }): boolean {
  return record.image in IMAGE_LOADERS;
}

export function getHangulSyllables(text: string): string[] {
  return text.match(/[가-힣]/g) ?? [];
}

// `npm run licenses` generates licenses.json.
import licenses from './licenses.json';

export interface LicenseNotice {
  name: string;
  /** An SPDX identifier. */
  license: string;
  paragraphIndices: readonly number[];
}

export const LICENSE_NOTICES: readonly LicenseNotice[] = licenses.notices;

export function getLicenseText({ paragraphIndices }: LicenseNotice): string {
  return paragraphIndices.map(index => licenses.paragraphs[index]).join('\n\n');
}

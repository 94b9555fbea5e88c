import { createLicenseDocument, splitParagraphs } from '../../../scripts/licenses/licenseDocument';

test('joins the hard-wrapped lines of a paragraph', () => {
  expect(splitParagraphs('One\r\n  two\r\n\r\nThree\r\n')).toEqual(['One two', 'Three']);
});

test('keeps each copyright line separate', () => {
  expect(splitParagraphs('Copyright (c) A\nCopyright 2020 B')).toHaveLength(2);
});

test('stores a shared paragraph once', () => {
  const sources = ['A', 'B'].map(name => ({ name, license: 'MIT', text: `${name}\n\nTerms` }));

  expect(createLicenseDocument(sources)).toEqual({
    notices: [
      { name: 'A', license: 'MIT', paragraphIndices: [0, 1] },
      { name: 'B', license: 'MIT', paragraphIndices: [2, 1] },
    ],
    paragraphs: ['A', 'Terms', 'B'],
  });
});

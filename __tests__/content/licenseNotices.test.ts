import { dependencies } from '../../package.json';
import { getLicenseText, LICENSE_NOTICES } from '../../src/content/licenseNotices';

const noticeNames = LICENSE_NOTICES.map(notice => notice.name);

test('has a notice for every runtime dependency', () => {
  expect(Object.keys(dependencies).filter(name => !noticeNames.includes(name))).toEqual([]);
});

test('has a notice for each font and for the sound font', () => {
  expect(noticeNames).toEqual(
    expect.arrayContaining(['Jua', 'Pretendard', 'Ionicons', 'FluidR3 GM SoundFont']),
  );
});

test('includes the licence terms in every notice', () => {
  const incompleteNotices = LICENSE_NOTICES.filter(
    notice => !/warrant/i.test(getLicenseText(notice)),
  );

  expect(incompleteNotices).toEqual([]);
});

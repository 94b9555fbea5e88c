import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { SPACING } from '../../config/theme';
import { LICENSE_NOTICES } from '../../content/licenseNotices';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { LicenseCard } from './LicenseCard';

/** The third-party licence texts, for a `Screen` with `layout="bleed"`. */
export function LicenseList() {
  const { insets } = useScreenGeometry();
  // The list holds this state because FlashList recycles the cards.
  const [isExpandedByName, setIsExpandedByName] = useState<Record<string, boolean>>({});

  function toggleNotice(name: string) {
    setIsExpandedByName(previous => ({ ...previous, [name]: !previous[name] }));
  }

  return (
    <FlashList
      data={LICENSE_NOTICES}
      extraData={isExpandedByName}
      keyExtractor={notice => notice.name}
      renderItem={({ item: notice }) => (
        <LicenseCard
          notice={notice}
          isExpanded={isExpandedByName[notice.name] ?? false}
          onToggle={() => toggleNotice(notice.name)}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom: insets.bottom + SPACING.sm }}
    />
  );
}

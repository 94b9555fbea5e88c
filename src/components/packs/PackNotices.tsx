import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackListItem } from '../../packs/packListItems';
import type { PackErrorCode } from '../../services/packSource';
import { formatMegabytes } from './formatMegabytes';
import { NoticeStrip } from './NoticeStrip';

/** Low storage has its own notice, and a cancellation needs none. */
const ADVICE_BY_ERROR_CODE = {
  offline: 'offline',
  connectionLost: 'connection',
  timeout: 'connection',
  serverError: 'host',
  refused: 'host',
  invalidResponse: 'host',
  invalidCatalog: 'host',
  invalidArchive: 'damaged',
  checksumMismatch: 'damaged',
  fileSystem: 'storage',
  lowStorage: null,
  cancelled: null,
} as const satisfies Record<PackErrorCode, string | null>;

interface PackNoticesProps {
  pack: PackListItem;
  /** Shown in the notice of an available update. */
  downloadButton: ReactNode;
}

export function PackNotices({ pack, downloadButton }: PackNoticesProps) {
  const { t } = useTranslation();
  const advice = pack.errorCode && ADVICE_BY_ERROR_CODE[pack.errorCode];

  return (
    <>
      {pack.isInstalled && pack.isDownloadable && (
        <NoticeStrip tone="link" icon="sparkles" message={t('packs.updateAvailable')}>
          {downloadButton}
        </NoticeStrip>
      )}
      {advice && (
        <NoticeStrip
          tone={advice === 'offline' ? 'warning' : 'error'}
          icon={advice === 'offline' ? 'wifi' : 'information-circle'}
          message={t(`packs.advice.${advice}`)}
        />
      )}
      {pack.missingStorageBytes > 0 && (
        <NoticeStrip
          tone="warning"
          icon="warning"
          message={t('packs.lowStorage', { size: formatMegabytes(pack.missingStorageBytes) })}
        />
      )}
    </>
  );
}

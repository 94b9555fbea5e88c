import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { usePackList } from '../../hooks/usePackList';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import type { ScreenProps } from '../../navigation/routes';
import type { PackListItem } from '../../packs/packListItems';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Entrance, STAGGER_MS } from '../common/Entrance';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { DownloadGreeting } from './DownloadGreeting';
import { DownloadMainButton } from './DownloadMainButton';
import { HostNotice } from './HostNotice';
import { PackCard } from './PackCard';

/** The top bar and the footer, which take their height from the scrolling area. */
const BARS_HEIGHT = 170;

export function DownloadScreen({ route }: ScreenProps<'Download'>) {
  const { t } = useTranslation();
  const { packs, hostStatus, downloadPack, cancelDownload, deletePack, refreshStatus } =
    usePackList();
  const [packToDelete, setPackToDelete] = useState<PackListItem | null>(null);
  const { height, insets } = useScreenGeometry();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const highlightedPackId = route.params?.highlightedPackId;
  const isOffline = hostStatus === 'offline';

  function scrollToCardOnce({ nativeEvent }: LayoutChangeEvent) {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      const cardBottom = nativeEvent.layout.y + nativeEvent.layout.height;
      const visibleHeight = height - insets.top - insets.bottom - BARS_HEIGHT;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, cardBottom - visibleHeight) });
    }
  }

  function confirmDeletion(packId: string) {
    setPackToDelete(null);
    void deletePack(packId);
  }

  return (
    <Screen
      background="backgrounds/dusk"
      topBar={<TopBar title={t('packs.title')} />}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {(hostStatus === 'offline' || hostStatus === 'unavailable') && (
            <HostNotice hostStatus={hostStatus} onRefresh={refreshStatus} />
          )}
          <DownloadMainButton
            packs={packs}
            highlightedPackId={highlightedPackId}
            isOffline={isOffline}
            onDownload={downloadPack}
          />
        </>
      }
      overlay={
        packToDelete && (
          <ConfirmDialog
            title={t('packs.deletion.title')}
            message={t('packs.deletion.message', { title: packToDelete.title })}
            confirmLabel={t('packs.actions.delete')}
            cancelLabel={t('packs.deletion.keep')}
            onConfirm={() => confirmDeletion(packToDelete.id)}
            onCancel={() => setPackToDelete(null)}
          />
        )
      }
    >
      <DownloadGreeting packs={packs} isOffline={isOffline} />
      {packs.map((pack, index) => (
        <View key={pack.id} onLayout={pack.id === highlightedPackId ? scrollToCardOnce : undefined}>
          <Entrance delayMs={index * STAGGER_MS}>
            <PackCard
              pack={pack}
              isHighlighted={pack.id === highlightedPackId}
              onDownload={() => downloadPack(pack.id)}
              onCancel={() => cancelDownload(pack.id)}
              onDelete={() => setPackToDelete(pack)}
            />
          </Entrance>
        </View>
      ))}
    </Screen>
  );
}

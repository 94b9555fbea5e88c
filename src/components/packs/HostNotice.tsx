import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RoundButton } from '../common/RoundButton';
import { NoticeStrip } from './NoticeStrip';

interface HostNoticeProps {
  hostStatus: 'offline' | 'unavailable';
  onRefresh: () => void;
}

export function HostNotice({ hostStatus, onRefresh }: HostNoticeProps) {
  const { t } = useTranslation();
  const message = t(`packs.host.${hostStatus}`);
  useAnnouncement(message);

  return (
    <NoticeStrip tone="warning" icon="cloud-offline" message={message} style={styles.notice}>
      <RoundButton
        icon="refresh"
        accessibilityLabel={t('packs.actions.checkConnection')}
        onPress={onRefresh}
      />
    </NoticeStrip>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingRight: SPACING.sm,
    borderWidth: 2,
    borderColor: COLORS.surface,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
});

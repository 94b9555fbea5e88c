import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { useStorageStatus } from '../../hooks/useStorageStatus';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';

/** A bar under the current screen, so that it covers none of its controls. */
export function StorageNotice() {
  const { t } = useTranslation();
  const { insets } = useScreenGeometry();
  const { hasSaveError, hasReadError, retrySave, dismissReadError } = useStorageStatus();
  const isVisible = hasSaveError || hasReadError;
  const message = t(hasSaveError ? 'common.saveFailed' : 'common.readFailed');
  useAnnouncement(isVisible ? message : null);

  if (!isVisible) {
    return null;
  }
  return (
    <View role="alert" style={[styles.notice, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <Icon name="warning" color="warning" />
      <Typography variant="captionBold" color="warning" style={styles.message}>
        {message}
      </Typography>
      <Button
        label={t(hasSaveError ? 'common.retry' : 'common.ok')}
        variant="plain"
        isSmall
        onPress={hasSaveError ? retrySave : dismissReadError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: COLORS.warningSurface,
  },
  message: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../config/theme';
import { usePackRepair } from '../../hooks/usePackRepair';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ImageName } from '../../types/content';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ClayImage } from '../common/ClayImage';
import { Picture } from '../common/Picture';
import { Typography } from '../common/Typography';

interface UnavailableVideoProps {
  packId: string;
  poster: ImageName;
  /** False when the pack is absent; true when its file is missing or cannot be played. */
  isDamaged: boolean;
}

export function UnavailableVideo({ packId, poster, isDamaged }: UnavailableVideoProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const repairPack = usePackRepair(packId);

  function handleDownload() {
    if (isDamaged) {
      repairPack();
    }
    navigation.navigate('Download', { highlightedPackId: packId });
  }

  return (
    <Card style={styles.card}>
      <Picture name={poster}>
        <View style={styles.scrim}>
          {isDamaged ? (
            <ClayImage name="characters/degul-oops" size={128} />
          ) : (
            <Badge kind="download" size={64} />
          )}
        </View>
      </Picture>
      <View style={styles.action}>
        <Typography variant="label" isCentered>
          {t(isDamaged ? 'player.damaged' : 'player.locked')}
        </Typography>
        <Button
          label={t(isDamaged ? 'player.downloadAgain' : 'player.download')}
          icon="arrow-down"
          isSmall
          onPress={handleDownload}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.scrimLight,
  },
  action: { gap: SPACING.sm, padding: SPACING.sm },
});

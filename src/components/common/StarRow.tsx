import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClayImage } from './ClayImage';

interface StarRowProps {
  starCount: number;
  size?: number;
}

export function StarRow({ starCount, size = 24 }: StarRowProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('common.stars', { starCount })}
      style={styles.row}
    >
      {[1, 2, 3].map(starNumber => (
        <ClayImage
          key={starNumber}
          name={starNumber <= starCount ? 'icons/star' : 'icons/star-empty'}
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});

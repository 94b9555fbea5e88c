import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BUTTON_FINISHES, COLORS, RADII, SPACING } from '../../config/theme';
import { Character } from '../common/Character';
import { ClayImage } from '../common/ClayImage';
import { Typography } from '../common/Typography';

const LOGO_ASPECT_RATIO = 680 / 360;
/** Under this height the logo and the character stand side by side. */
const STACKED_MIN_HEIGHT = 230;

interface HomeHeroProps {
  height: number;
}

export function HomeHero({ height }: HomeHeroProps) {
  const { t } = useTranslation();
  const isStacked = height >= STACKED_MIN_HEIGHT;
  const logoHeight = isStacked ? height * 0.4 : Math.min(84, height * 0.7);
  return (
    <View style={[styles.hero, { minHeight: height }, !isStacked && styles.row]}>
      <View accessible role="heading" accessibilityLabel={t('home.appName')} style={styles.logo}>
        <ClayImage
          name="tiles/logo"
          style={{ width: logoHeight * LOGO_ASPECT_RATIO, height: logoHeight }}
        />
        <View style={[styles.subtitle, { marginTop: -logoHeight * 0.16 }]}>
          <Typography variant="label" color="textInverse">
            {t('home.subtitle')}
          </Typography>
        </View>
      </View>
      <Character
        image="characters/degul-hello"
        size={isStacked ? height * 0.62 : Math.min(130, height)}
        style={isStacked && styles.stackedCharacter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'flex-end' },
  row: { flexDirection: 'row', justifyContent: 'center' },
  logo: { alignItems: 'center' },
  subtitle: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: BUTTON_FINISHES.secondary.gradient[1],
  },
  stackedCharacter: { marginTop: -SPACING.lg, marginBottom: -SPACING.sm },
});

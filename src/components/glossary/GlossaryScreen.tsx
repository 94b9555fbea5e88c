import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../config/theme';
import type { ScreenProps } from '../../navigation/routes';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { GlossaryBrowser } from './GlossaryBrowser';

export function GlossaryScreen({ navigation }: ScreenProps<'Glossary'>) {
  const { t } = useTranslation();
  return (
    <Screen
      background="backgrounds/library"
      layout="bleed"
      underlay={<View style={styles.scrim} />}
      topBar={
        <TopBar title={t('glossary.title')}>
          <RoundButton
            image="icons/heart"
            accessibilityLabel={t('favourites.title')}
            onPress={() => navigation.navigate('Favourites')}
          />
        </TopBar>
      }
    >
      <GlossaryBrowser />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Lowers the contrast of the scene, which would compete with a grid of illustrations.
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: COLORS.noteSurface, opacity: 0.55 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../config/theme';
import { TOPICS } from '../../content/topics';
import { clampNumber } from '../../domain/numbers';
import { getLimitingQuiz, getTopicProgress } from '../../domain/topicProgress';
import { useDocument } from '../../hooks/useDocument';
import { useHasMissingPack } from '../../hooks/useHasMissingPack';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { useTopicOpener } from '../learn/useTopicOpener';
import type { ScreenProps } from '../../navigation/routes';
import { ClayImage } from '../common/ClayImage';
import { Entrance, STAGGER_MS } from '../common/Entrance';
import { LinkRow } from '../common/LinkRow';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../common/Screen';
import { StarCounter } from '../common/StarCounter';
import { TintedTile } from '../common/TintedTile';
import { Typography } from '../common/Typography';
import { HomeHero } from './HomeHero';

const SECTIONS = [
  { id: 'learn', routeName: 'Learn', tint: 'yellow' },
  { id: 'experiments', routeName: 'Experiments', tint: 'mint' },
  { id: 'glossary', routeName: 'Glossary', tint: 'violet' },
  { id: 'games', routeName: 'Games', tint: 'pink' },
] as const;

/** The top bar, the gaps and the bottom margin. */
const FIXED_HEIGHT = 112;
const BANNER_HEIGHT = 90;
const TILE_LABEL_HEIGHT = 34;
const MAX_HERO_HEIGHT = 420;

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { height, insets, contentWidth, isNarrow } = useScreenGeometry();
  const hasMissingPack = useHasMissingPack();
  const openTopic = useTopicOpener();
  const progressRecords = useDocument('topicProgress');
  const halfDoneTopic = TOPICS.find(({ id }) => {
    const progress = getTopicProgress(progressRecords, id);
    return progress.stars === 0 && getLimitingQuiz(progress) !== null;
  });

  // A second banner scrolls into view, which leaves the character standing on the hill.
  const bannerHeight = hasMissingPack || halfDoneTopic ? BANNER_HEIGHT : 0;
  const freeHeight = height - insets.top - insets.bottom - FIXED_HEIGHT - bannerHeight;
  const tileWidth = Math.floor((contentWidth - SIZES.gridGap) / 2);
  const tileHeight = clampNumber(freeHeight * 0.26, 104, 210);

  return (
    <Screen
      background="backgrounds/meadow"
      topBar={
        <View style={styles.topBar}>
          <StarCounter />
          <View style={styles.spacer} />
          <RoundButton
            image="icons/heart"
            accessibilityLabel={t('home.favourites')}
            onPress={() => navigation.navigate('Favourites')}
          />
          <RoundButton
            image="icons/gear"
            accessibilityLabel={t('home.parent')}
            onPress={() => navigation.navigate('Parent')}
          />
        </View>
      }
    >
      <HomeHero
        height={clampNumber(freeHeight - 2 * tileHeight - SPACING.sm, 96, MAX_HERO_HEIGHT)}
      />
      <View style={styles.grid}>
        {SECTIONS.map(({ id, routeName, tint }, index) => (
          <Entrance key={id} delayMs={index * STAGGER_MS}>
            <TintedTile
              tint={tint}
              accessibilityLabel={t(`home.${id}`)}
              onPress={() => navigation.navigate(routeName)}
              style={{ width: tileWidth, minHeight: tileHeight }}
            >
              <ClayImage
                name={`tiles/${id}`}
                size={tileHeight - TILE_LABEL_HEIGHT}
                style={styles.tileImage}
              />
              <Typography variant={isNarrow ? 'label' : 'title'}>{t(`home.${id}`)}</Typography>
            </TintedTile>
          </Entrance>
        ))}
      </View>
      {hasMissingPack && (
        <LinkRow
          image="icons/download"
          tint="sky"
          title={t('home.download')}
          subtitle={t('home.downloadHint')}
          onPress={() => navigation.navigate('Download')}
        />
      )}
      {halfDoneTopic && (
        <LinkRow
          image="icons/star"
          tint="yellow"
          title={halfDoneTopic.title}
          subtitle={t('home.starHint')}
          onPress={() => openTopic(halfDoneTopic)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { flexDirection: 'row', gap: SPACING.sm },
  spacer: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZES.gridGap, marginBottom: SPACING.xs },
  tileImage: { marginTop: -SPACING.md - 2 },
});

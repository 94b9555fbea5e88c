import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EXPERIMENTS } from '../../content/experiments';
import { GLOSSARY_ENTRIES } from '../../content/glossaryEntries';
import { getTopic } from '../../content/topics';
import { getFavouriteRecords } from '../../domain/favourites';
import { useFavouritesSnapshot } from '../../hooks/useFavouritesSnapshot';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { SectionHeading } from '../glossary/SectionHeading';
import { FavouriteRow } from './FavouriteRow';

export function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>) {
  const { t } = useTranslation();
  const favourites = useFavouritesSnapshot();
  const experiments = getFavouriteRecords(favourites, 'experiment', EXPERIMENTS);
  const entries = getFavouriteRecords(favourites, 'glossary', GLOSSARY_ENTRIES);

  return (
    <Screen background="backgrounds/library" topBar={<TopBar title={t('favourites.title')} />}>
      {experiments.length === 0 && entries.length === 0 && (
        <View style={styles.empty}>
          <EmptyState
            image="characters/degul-hello"
            title={t('favourites.empty')}
            message={t('favourites.emptyHint')}
          >
            <Button
              label={t('favourites.browseGlossary')}
              icon="book"
              onPress={() => navigation.navigate('Glossary')}
            />
            <Button
              label={t('favourites.browseExperiments')}
              icon="flask"
              variant="plain"
              onPress={() => navigation.navigate('Experiments')}
            />
          </EmptyState>
        </View>
      )}

      {experiments.length > 0 && <SectionHeading title={t('favourites.experiments')} />}
      {experiments.map(experiment => (
        <FavouriteRow
          key={experiment.id}
          targetType="experiment"
          targetId={experiment.id}
          image={experiment.image}
          title={experiment.title}
          subtitle={getTopic(experiment.topicId).title}
          onPress={() => navigation.navigate('Experiment', { experimentId: experiment.id })}
        />
      ))}

      {entries.length > 0 && <SectionHeading title={t('favourites.entries')} />}
      {entries.map(entry => (
        <FavouriteRow
          key={entry.id}
          targetType="glossary"
          targetId={entry.id}
          image={entry.image}
          title={entry.title}
          subtitle={entry.subtitle}
          onPress={() => navigation.navigate('GlossaryEntry', { entryId: entry.id })}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
});

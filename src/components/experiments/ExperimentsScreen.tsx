import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../config/theme';
import { EXPERIMENTS } from '../../content/experiments';
import { TOPICS } from '../../content/topics';
import { useDocument } from '../../hooks/useDocument';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import type { ScreenProps } from '../../navigation/routes';
import { Badge } from '../common/Badge';
import { ChipRow } from '../common/ChipRow';
import { Pill } from '../common/Pill';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { Typography } from '../common/Typography';
import { ExperimentCard } from './ExperimentCard';

const CELL_PADDING = SIZES.gridGap / 2;

export function ExperimentsScreen({ route, navigation }: ScreenProps<'Experiments'>) {
  const { t } = useTranslation();
  const { width, contentWidth, insets, isTablet, isNarrow } = useScreenGeometry();
  const topicId = route.params?.topicId;
  const watchedCount = useDocument('experimentViews').filter(view => view.watched).length;
  const experiments = EXPERIMENTS.filter(experiment => !topicId || experiment.topicId === topicId);
  const filterOptions = [
    { value: undefined, label: t('experiments.all') },
    ...TOPICS.map(topic => ({ value: topic.id, label: topic.shortTitle })),
  ];
  const counterText = `${watchedCount}/${EXPERIMENTS.length}`;

  return (
    <Screen
      background="backgrounds/laboratory"
      layout="bleed"
      topBar={
        <TopBar title={t('home.experiments')}>
          <Pill
            accessible
            role="img"
            accessibilityLabel={`${t('experiments.watched')} ${counterText}`}
            style={styles.counter}
          >
            {!isNarrow && <Badge kind="tick" size={26} />}
            <Typography variant="label">{counterText}</Typography>
          </Pill>
        </TopBar>
      }
    >
      <View style={[styles.filter, { width: contentWidth }]}>
        <ChipRow
          options={filterOptions}
          selectedValue={topicId}
          onSelect={value => navigation.setParams({ topicId: value })}
        />
      </View>
      <FlashList
        // A new filter starts a new list, at its top.
        key={topicId}
        testID="experiment-list"
        data={experiments}
        numColumns={isTablet ? 3 : 2}
        keyExtractor={experiment => experiment.id}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: (width - contentWidth) / 2 - CELL_PADDING,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ExperimentCard experiment={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { zIndex: 1, alignSelf: 'center', paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  counter: { paddingHorizontal: SPACING.sm },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: CELL_PADDING + 1 },
});

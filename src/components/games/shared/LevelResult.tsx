import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../config/theme';
import { LEVEL_GAMES } from '../../../content/games';
import { getStarCount } from '../../../domain/quizScoring';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { ImageName, LevelGame } from '../../../types/content';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Entrance } from '../../common/Entrance';
import { SceneBackground } from '../../common/SceneBackground';
import { Typography } from '../../common/Typography';
import { Confetti } from '../../feedback/Confetti';
import { ResultCard } from '../../feedback/ResultCard';

/** `message` names the physics behind a success, or gives a tip after a failure. */
export type LevelOutcome =
  { isCleared: true; score: number; message: string } | { isCleared: false; message: string };

interface LevelResultProps {
  game: LevelGame;
  levelIndex: number;
  outcome: LevelOutcome;
  /** Covers the board, whose own buttons and text would compete with the result. */
  background: ImageName;
  onRetry: () => void;
  /** Further buttons, under the main one. */
  children?: ReactNode;
}

export function LevelResult(props: LevelResultProps) {
  const { game, levelIndex, outcome, background, onRetry, children } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { insets } = useScreenGeometry();
  const { routeName, levelCount } = LEVEL_GAMES[game];
  const hasNextLevel = outcome.isCleared && levelIndex < levelCount;
  useAnnouncement(outcome.isCleared ? null : `${t('games.failed')} ${outcome.message}`);
  const padding = { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.md };

  return (
    <View role="dialog" aria-modal style={StyleSheet.absoluteFill}>
      <Entrance effect="fade" style={StyleSheet.absoluteFill}>
        <SceneBackground name={background} />
      </Entrance>
      <ScrollView contentContainerStyle={[styles.content, padding]}>
        <Entrance style={styles.column}>
          {outcome.isCleared ? (
            <ResultCard
              title={t(hasNextLevel ? 'games.cleared' : 'games.allCleared', { levelIndex })}
              starCount={getStarCount(outcome.score)}
              score={outcome.score}
            >
              <Typography variant="note" isCentered>
                {outcome.message}
              </Typography>
            </ResultCard>
          ) : (
            <EmptyState
              image="characters/degul-oops"
              title={t('games.failed')}
              message={outcome.message}
            />
          )}
          {hasNextLevel && (
            <Button
              label={t('games.nextLevel')}
              icon="play"
              onPress={() => navigation.replace(routeName, { levelIndex: levelIndex + 1 })}
            />
          )}
          {!outcome.isCleared && (
            <Button label={t('games.retry')} icon="refresh" onPress={onRetry} />
          )}
          {children}
          <View style={styles.row}>
            {outcome.isCleared && (
              <Button
                label={t('games.retry')}
                variant="plain"
                isSmall
                onPress={onRetry}
                style={styles.rowButton}
              />
            )}
            <Button
              label={t('games.levelMap')}
              variant="plain"
              isSmall
              onPress={navigation.goBack}
              style={styles.rowButton}
            />
          </View>
        </Entrance>
      </ScrollView>
      {outcome.isCleared && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xl },
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: SPACING.sm + 2 },
  row: { flexDirection: 'row', gap: SPACING.sm + 2 },
  rowButton: { flex: 1 },
});

import shuffle from 'lodash-es/shuffle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CLAY_COLORS,
  COLORS,
  getEdgeShadow,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from '../../config/theme';
import { isCorrectAnswer, splitSyllables } from '../../domain/quizSession';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { Button } from '../common/Button';
import { Shake } from '../feedback/Shake';
import { QuestionCard } from './QuestionCard';
import type { QuestionProps } from './questionProps';
import { getTileFrame, SyllableTile } from './SyllableTile';

const TILE_GAP = 6;
const ROW_PADDING = 24;
const TRAY_ROW_COUNT = 2;

function getTileSize(contentWidth: number, columnCount: number, maxSize: number): number {
  return Math.min(
    maxSize,
    Math.floor((contentWidth - ROW_PADDING + TILE_GAP) / columnCount) - TILE_GAP,
  );
}

export function WordQuestion({ question, answer, onAnswer }: QuestionProps) {
  const { t } = useTranslation();
  const { contentWidth, isCompact } = useScreenGeometry();
  const syllables = splitSyllables(question.answer);
  const [tiles] = useState(() => shuffle([...syllables, ...(question.distractors ?? [])]));
  /** For each answer slot: the index of the tile in it. */
  const [slots, setSlots] = useState<(number | null)[]>(() => syllables.map(() => null));
  const isAnswered = answer !== undefined;
  const emptySlotIndex = slots.indexOf(null);
  const columnCount = Math.ceil(tiles.length / TRAY_ROW_COUNT);
  const maxTileSize = isCompact ? 52 : 68;
  const slotSize = getTileSize(contentWidth, slots.length, maxTileSize);
  const tileSize = getTileSize(contentWidth, columnCount, maxTileSize);

  function placeTile(tileIndex: number) {
    setSlots(current => {
      const targetIndex = current.includes(tileIndex) ? -1 : current.indexOf(null);
      return current.map((slot, index) => (index === targetIndex ? tileIndex : slot));
    });
  }

  function clearSlot(slotIndex: number) {
    setSlots(current => current.map((slot, index) => (index === slotIndex ? null : slot)));
  }

  return (
    <>
      <QuestionCard question={question} hasPicture={!isCompact}>
        <Shake
          mistakeCount={Number(isAnswered && !isCorrectAnswer(question, answer))}
          style={styles.slots}
        >
          {slots.map((tileIndex, slotIndex) =>
            tileIndex === null ? (
              <View
                key={slotIndex}
                style={[
                  styles.emptySlot,
                  getTileFrame(slotSize),
                  slotIndex === emptySlotIndex && styles.nextSlot,
                ]}
              />
            ) : (
              <SyllableTile
                key={slotIndex}
                syllable={tiles[tileIndex]!}
                size={slotSize}
                variant="primary"
                accessibilityLabel={t('quiz.removeSyllable', { syllable: tiles[tileIndex] })}
                hitSlop={Math.max(0, (SIZES.touchTarget - slotSize) / 2)}
                disabled={isAnswered}
                onPress={() => clearSlot(slotIndex)}
              />
            ),
          )}
        </Shake>
      </QuestionCard>
      <View style={styles.tray}>
        <View style={[styles.tiles, { width: columnCount * (tileSize + TILE_GAP) }]}>
          {tiles.map((syllable, tileIndex) =>
            slots.includes(tileIndex) ? (
              <View key={tileIndex} style={[styles.vacantTile, getTileFrame(tileSize)]} />
            ) : (
              <SyllableTile
                key={tileIndex}
                syllable={syllable}
                size={tileSize}
                variant="plain"
                accessibilityLabel={syllable}
                disabled={isAnswered}
                onPress={() => placeTile(tileIndex)}
              />
            ),
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('quiz.erase')}
          icon="backspace"
          variant="plain"
          disabled={isAnswered || slots.every(slot => slot === null)}
          onPress={() => clearSlot(slots.findLastIndex(slot => slot !== null))}
        />
        <Button
          label={t('quiz.check')}
          sound={null}
          disabled={isAnswered || emptySlotIndex >= 0}
          onPress={() => onAnswer(slots.map(tileIndex => tiles[tileIndex!]).join(''))}
          style={styles.checkButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  slots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: TILE_GAP,
    paddingBottom: SPACING.md,
  },
  emptySlot: { borderWidth: 3, borderColor: COLORS.track, backgroundColor: COLORS.surfaceMuted },
  nextSlot: { borderColor: COLORS.link, backgroundColor: COLORS.linkSurface },
  tray: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: CLAY_COLORS.wood,
    boxShadow: `${SHADOWS.shine}, ${getEdgeShadow(CLAY_COLORS.woodEdge)}`,
  },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: TILE_GAP,
    rowGap: SPACING.md,
  },
  vacantTile: { backgroundColor: CLAY_COLORS.woodShade, boxShadow: SHADOWS.inset },
  actions: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.xs },
  checkButton: { flex: 1 },
});

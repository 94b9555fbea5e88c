import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII } from '../../../config/theme';
import { countRemainingCards } from '../../../domain/toolPuzzle/placements';
import type { CardAction, PuzzleSession } from '../../../domain/toolPuzzle/session';
import { Card } from '../../common/Card';
import { CardHandle } from './CardHandle';
import type { StageLayout } from './stageLayout';
import { ToolCard } from './ToolCard';
import type { CardDrag } from './useCardDrag';

interface CardTrayProps {
  session: PuzzleSession;
  layout: StageLayout;
  drag: CardDrag;
  onAction: (action: CardAction) => void;
}

/** Each kind of card keeps its position, so that the tray never reflows under a finger. */
export function CardTray({ session, layout, drag, onAction }: CardTrayProps) {
  const { t } = useTranslation();
  const { config, phase, placements, selectedTool } = session;
  const liftedTool = drag.card?.fromSlotIndex === null ? drag.card.tool : null;

  return (
    <>
      <Card style={[styles.tray, layout.tray]} />
      {layout.cards.map(({ tool, rectangle }) => {
        const cardCount = countRemainingCards(config, placements, tool);
        const name = t(`toolPuzzle.tools.${tool}`);
        return (
          <CardHandle
            key={tool}
            testID={`card-${tool}`}
            rectangle={rectangle}
            card={cardCount > 0 ? { tool, fromSlotIndex: null } : null}
            drag={drag}
            accessibilityLabel={t(cardCount > 0 ? 'toolPuzzle.card' : 'toolPuzzle.placedCard', {
              name,
              cardCount,
            })}
            isSelected={tool === selectedTool}
            isDisabled={phase !== 'building'}
            onTap={() => onAction({ type: 'tapCard', tool })}
          >
            <ToolCard
              tool={tool}
              count={tool === liftedTool ? cardCount - 1 : cardCount}
              isSelected={tool === selectedTool}
            />
          </CardHandle>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', borderRadius: RADII.tile },
});

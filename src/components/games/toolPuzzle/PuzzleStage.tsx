import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';
import { getHint } from '../../../domain/toolPuzzle/hints';
import { findPlacement } from '../../../domain/toolPuzzle/placements';
import type { PuzzleAction, PuzzleSession } from '../../../domain/toolPuzzle/session';
import type { BoardPose } from '../../../domain/toolPuzzle/types';
import { DemonstrationHand } from '../../feedback/DemonstrationHand';
import { INVENTION_IMAGES } from './artwork';
import { PuzzleBoard } from './board/PuzzleBoard';
import { CardTray } from './CardTray';
import { EnergyReplay } from './EnergyReplay';
import { FloatingCard } from './FloatingCard';
import { PuzzleButtons } from './PuzzleButtons';
import { PuzzleSpeech } from './PuzzleSpeech';
import { SlotTarget } from './SlotTarget';
import { getRectangleCentre, type StageLayout } from './stageLayout';
import { useCardDrag } from './useCardDrag';

/** The demonstration hand takes the card near a corner, which leaves its name readable. */
const GRIP_FRACTION = { x: 0.82, y: 0.2 };

interface PuzzleStageProps {
  /** Null when the screen has no room for it. */
  title: string | null;
  session: PuzzleSession;
  pose: SharedValue<BoardPose>;
  layout: StageLayout;
  isDemonstrating: boolean;
  onAction: (action: PuzzleAction) => void;
}

/** The board and its controls, all positioned by `layout` in one coordinate system. */
export function PuzzleStage({
  title,
  session,
  pose,
  layout,
  isDemonstrating,
  onAction,
}: PuzzleStageProps) {
  const { t } = useTranslation();
  const { config, phase, placements, selectedTool, lastRun, hintCount } = session;
  const drag = useCardDrag(layout.slots, onAction);
  const isBuilding = phase === 'building';
  const hint = isBuilding ? getHint(config, placements, hintCount) : null;
  const firstCard = layout.cards[0]!.rectangle;
  const heldTool = drag.card?.tool ?? selectedTool;

  function getSpeechText(): string {
    if (heldTool) {
      return t(`toolPuzzle.toolTips.${heldTool}`);
    }
    return hint ? t(`toolPuzzle.hints.${hint.grade}`) : config.tip;
  }

  return (
    <>
      <PuzzleBoard
        title={title}
        session={session}
        pose={pose}
        layout={layout}
        hintedPlacements={hint?.missingPlacements ?? []}
        draggedSlotIndex={drag.card?.fromSlotIndex ?? null}
      />
      {phase === 'replaying' && lastRun ? (
        <EnergyReplay
          frames={lastRun.frames}
          pose={pose}
          layout={layout}
          onClose={() => onAction({ type: 'closeReplay' })}
        />
      ) : (
        <>
          <PuzzleSpeech
            rectangle={layout.speech}
            image={
              config.theme === 'workshop'
                ? 'characters/jjirit-hello'
                : INVENTION_IMAGES[config.theme]
            }
            text={getSpeechText()}
          />
          <CardTray session={session} layout={layout} drag={drag} onAction={onAction} />
          <PuzzleButtons session={session} rectangle={layout.buttons} onAction={onAction} />
        </>
      )}
      {isBuilding &&
        layout.slots.map((_, slotIndex) => (
          <SlotTarget
            key={slotIndex}
            slotIndex={slotIndex}
            slots={layout.slots}
            placement={findPlacement(placements, slotIndex)}
            hasFlipBadge={placements.at(-1)?.slotIndex === slotIndex}
            isInviting={heldTool !== null}
            hint={hint}
            drag={drag}
            onTap={() => onAction({ type: 'tapSlot', slotIndex })}
          />
        ))}
      {drag.card && <FloatingCard tool={drag.card.tool} position={drag.position} />}
      {isDemonstrating && !drag.card && (
        <DemonstrationHand
          from={{
            x: firstCard.left + firstCard.width * GRIP_FRACTION.x,
            y: firstCard.top + firstCard.height * GRIP_FRACTION.y,
          }}
          to={getRectangleCentre(layout.slots[0]!)}
        />
      )}
    </>
  );
}

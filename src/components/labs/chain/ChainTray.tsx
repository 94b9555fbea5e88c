import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChainAction } from '../../../domain/labs/chainModel';
import { SLOT_PARTS, type ChainSlot } from '../../../domain/labs/chainParts';
import { DraggableItem } from '../stage/DraggableItem';
import { StageImage } from '../stage/Sprite';
import { StagePanel } from '../stage/StageBox';
import { STAGE_WIDTH } from '../stage/stageGeometry';
import { StageLabel } from '../stage/StageLabel';
import { getTrayPoint, PART_IMAGES, SLOT_CENTERS, SLOT_SIZE } from './chainLayout';

const PANEL_CENTER = { x: STAGE_WIDTH / 2, y: 60 };
const PART_SIZE = 76;
const LABEL_Y = 98;

interface ChainTrayProps {
  slot: ChainSlot;
  /** A worklet. */
  dispatch: (action: ChainAction) => void;
}

/** The choices for `slot`. Tapping one, or dropping it on the row of slots, installs it. */
export function ChainTray({ slot, dispatch }: ChainTrayProps) {
  const { t } = useTranslation();
  return (
    <>
      <StagePanel at={PANEL_CENTER} width={340} height={108} />
      {SLOT_PARTS[slot].map((part, index) => {
        const home = getTrayPoint(index);
        return (
          <Fragment key={part}>
            <StageLabel
              at={{ x: home.x, y: LABEL_Y }}
              text={t(`energyLabs.chain.parts.${part}`)}
              isOnPanel
            />
            <DraggableItem
              name={part}
              home={home}
              size={PART_SIZE}
              onDrop={({ x, y }) => {
                'worklet';
                const isNearHome = Math.hypot(x - home.x, y - home.y) < PART_SIZE / 2;
                if (isNearHome || Math.abs(y - SLOT_CENTERS[slot].y) < SLOT_SIZE) {
                  dispatch({ type: 'setPart', slot, part });
                }
              }}
            >
              <StageImage image={PART_IMAGES[part]} width={PART_SIZE} />
            </DraggableItem>
          </Fragment>
        );
      })}
    </>
  );
}

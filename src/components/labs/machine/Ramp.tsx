import { useTranslation } from 'react-i18next';
import Svg, { Line, Polygon } from 'react-native-svg';
import { CLAY_COLORS } from '../../../config/theme';
import {
  MAX_RAMP_LENGTH_M,
  MIN_RAMP_LENGTH_M,
  RAMP_STEP_M,
} from '../../../domain/labs/machineModel';
import { RoundButton } from '../../common/RoundButton';
import { StageBox } from '../stage/StageBox';
import { GROUND_Y, STAGE_HEIGHT, STAGE_WIDTH } from '../stage/stageGeometry';
import { StageLabel } from '../stage/StageLabel';
import { DECK_EDGE, getRampFoot } from './machineLayout';

export const LENGTHEN_BUTTON_CENTER = { x: 280, y: 96 };

interface RampProps {
  lengthM: number;
  onChangeLength: (lengthM: number) => void;
}

/** The ramp, and the buttons that are the alternative to dragging its foot. */
export function Ramp({ lengthM, onChangeLength }: RampProps) {
  const { t } = useTranslation();
  const footX = getRampFoot(lengthM).x;
  const slope = { x1: footX, y1: GROUND_Y + 3, x2: DECK_EDGE.x, y2: DECK_EDGE.y + 4 };
  return (
    <>
      <StageBox width={STAGE_WIDTH} height={STAGE_HEIGHT} anchorX={0} anchorY={0}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${STAGE_WIDTH} ${STAGE_HEIGHT}`}>
          <Polygon
            points={`${slope.x1},${slope.y1} ${slope.x2},${slope.y2} ${slope.x2},${slope.y1}`}
            fill={CLAY_COLORS.wood}
            stroke={CLAY_COLORS.woodShade}
            strokeWidth={5}
            strokeLinejoin="round"
          />
          <Line {...slope} stroke={CLAY_COLORS.woodEdge} strokeWidth={10} strokeLinecap="round" />
          <Line {...slope} stroke={CLAY_COLORS.yellow} strokeWidth={6} strokeLinecap="round" />
        </Svg>
      </StageBox>
      <StageBox at={{ x: 216, y: 96 }} width={64} isInteractive>
        <RoundButton
          icon="remove"
          accessibilityLabel={t('workLabs.machine.shorten')}
          disabled={lengthM === MIN_RAMP_LENGTH_M}
          onPress={() => onChangeLength(lengthM - RAMP_STEP_M)}
        />
      </StageBox>
      <StageBox at={LENGTHEN_BUTTON_CENTER} width={64} isInteractive>
        <RoundButton
          icon="add"
          accessibilityLabel={t('workLabs.machine.lengthen')}
          disabled={lengthM === MAX_RAMP_LENGTH_M}
          onPress={() => onChangeLength(lengthM + RAMP_STEP_M)}
        />
      </StageBox>
      <StageLabel at={{ x: 248, y: 50 }} text={t('workLabs.machine.rampLength')} color="distance" />
    </>
  );
}

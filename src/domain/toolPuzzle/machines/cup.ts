import { type Body, type Joint, Polygon, RevoluteJoint } from 'planck';
import { TIME_STEP_SEC } from '../../timeStep';
import { BALL } from '../dimensions';
import type { MachineContext } from './machine';

const HALF_WIDTH_M = 0.48;
const SLOPE_RAD = 0.44;
const THICKNESS_M = 0.08;
/** A ball this close to the cup's inner surface has landed on its cushion. */
const CUSHION_DEPTH_M = 0.08;
/** Exceeds half the distance that a ball sliding down the cup covers in one step. */
const SEAT_TOLERANCE_M = 0.04;
/** The pause between seating and unlatching, which lets a child see cause before effect. */
const UNLATCH_DELAY_SEC = 0.2;

export const CUP_MASS_KG = 0.15;
export const CUP_INERTIA_KG_M2 = 0.01;

type CupPhase = 'empty' | 'cushioned' | 'seated' | 'working' | 'spent';

interface CupStroke {
  /** Runs once, when the seated ball opens the latch. */
  start(): void;
  /** Runs before each later step, and returns true when the stroke is complete. */
  advance(): boolean;
}

export interface Cup {
  /** Its origin is the centre of a seated ball. */
  body: Body;
  /** Catches, seats and finally releases the ball, and runs `stroke` in between. */
  operate(stroke: CupStroke): void;
  isWorking(): boolean;
}

function createCupBody({ world, slot }: MachineContext, angle: number): Body {
  const body = world.createBody({ position: slot, angle });
  const bottomY = -BALL.radius / Math.cos(SLOPE_RAD);
  const rimY = bottomY + HALF_WIDTH_M * Math.tan(SLOPE_RAD);
  for (const rimX of [-HALF_WIDTH_M, HALF_WIDTH_M]) {
    const side = new Polygon([
      { x: 0, y: bottomY },
      { x: rimX, y: rimY },
      { x: rimX, y: rimY - THICKNESS_M },
      { x: 0, y: bottomY - THICKNESS_M },
    ]);
    body.createFixture(side, { friction: 0 });
  }
  return body;
}

/**
 * The V-shaped, cushioned cup of the lever, the spring and the pulley. It absorbs the ball's
 * motion, so a tool sends the ball along the same path however the ball arrived.
 */
export function createCup(context: MachineContext, angle = 0): Cup {
  const { world, ball, slot, emitEvent } = context;
  const body = createCupBody(context, angle);
  let phase: CupPhase = 'empty';
  let seatedSec = 0;
  let grip: Joint | null = null;

  function stopBall() {
    ball.setLinearVelocity({ x: 0, y: 0 });
    ball.setAngularVelocity(0);
  }

  function catchBall() {
    const { x, y } = body.getLocalPoint(ball.getPosition());
    const surfaceGap = Math.abs(y - Math.abs(x) * Math.tan(SLOPE_RAD));
    if (Math.abs(x) > HALF_WIDTH_M || surfaceGap > CUSHION_DEPTH_M) {
      phase = 'empty';
    } else if (phase === 'empty') {
      phase = 'cushioned';
      stopBall();
      emitEvent('caught');
    } else if (Math.abs(x) < SEAT_TOLERANCE_M) {
      phase = 'seated';
      stopBall();
      ball.setPosition(slot);
      grip = world.createJoint(new RevoluteJoint({}, body, ball, slot));
    }
  }

  function releaseBall() {
    phase = 'spent';
    if (grip) {
      world.destroyJoint(grip);
    }
    body.setStatic();
  }

  return {
    body,
    isWorking: () => phase === 'working',
    operate(stroke) {
      if (phase === 'empty' || phase === 'cushioned') {
        catchBall();
      } else if (phase === 'seated') {
        seatedSec += TIME_STEP_SEC;
        if (seatedSec > UNLATCH_DELAY_SEC + TIME_STEP_SEC / 2) {
          phase = 'working';
          stroke.start();
        }
      } else if (phase === 'working' && stroke.advance()) {
        releaseBall();
      }
    },
  };
}

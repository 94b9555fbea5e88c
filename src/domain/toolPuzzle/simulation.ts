import { Vec2 } from 'planck';
import { TIME_STEP_SEC } from '../timeStep';
import { createBoardWorld } from './boardWorld';
import { BALL, BELL_RADIUS_M, INITIAL_TOOL_POSE } from './dimensions';
import { addThermalEnergy, getTotalEnergy, measureUsableEnergy } from './energyAccount';
import { createFan } from './machines/fan';
import { createLever } from './machines/lever';
import type { Machine, MachineContext } from './machines/machine';
import { createPulley } from './machines/pulley';
import { createRamp } from './machines/ramp';
import { createSpring } from './machines/spring';
import type {
  BoardPose,
  Placement,
  PuzzleConfig,
  PuzzleFrame,
  RunEvent,
  RunOutcome,
  ToolKind,
} from './types';

export const RUN_TIMEOUT_SEC = 15;
const TIMEOUT_STEP_COUNT = Math.round(RUN_TIMEOUT_SEC / TIME_STEP_SEC);
/** Below this kinetic energy the ball rolls at less than 0.2 m/s. */
const REST_ENERGY_J = 0.03;
/** Longer than a cup's unlatch delay. */
const REST_STEP_COUNT = 40;
const AUDIBLE_IMPULSE_N_SEC = 1.5;

const MACHINE_FACTORIES: Record<ToolKind, (context: MachineContext) => Machine> = {
  ramp: createRamp,
  lever: createLever,
  pulley: createPulley,
  spring: createSpring,
  fan: createFan,
};

export interface PuzzleSimulation {
  /** Every frame so far, starting with the state before the first step. */
  readonly frames: readonly PuzzleFrame[];
  /** Advances by one fixed step. After an outcome it returns the final frame unchanged. */
  step(): PuzzleFrame;
}

export function createSimulation(
  config: PuzzleConfig,
  placements: readonly Placement[],
): PuzzleSimulation {
  const boardWorld = createBoardWorld(config);
  const { world, ball } = boardWorld;
  const pendingEvents = new Set<RunEvent>();
  const emitEvent = (event: RunEvent) => pendingEvents.add(event);
  const tools = placements.map(({ slotIndex, tool, direction }) => {
    const slot = config.slots[slotIndex];
    if (!slot) {
      throw new RangeError(`No such slot: slotIndex=${slotIndex}, count=${config.slots.length}`);
    }
    const context = { ...boardWorld, obstacles: config.obstacles, slot, direction, emitEvent };
    return { slotIndex, tool, machine: MACHINE_FACTORIES[tool](context) };
  });
  const machines = tools.map(({ machine }) => machine);
  const initialTotalJ = getTotalEnergy(measureUsableEnergy(boardWorld, machines));
  let stepCount = 0;
  let restStepCount = 0;

  world.on('post-solve', (_contact, { normalImpulses }) => {
    if (normalImpulses.some(impulse => impulse > AUDIBLE_IMPULSE_N_SEC)) {
      emitEvent('bounce');
    }
  });

  function getOutcome(): RunOutcome | null {
    if (Vec2.distance(ball.getPosition(), config.bell) <= BALL.radius + BELL_RADIUS_M) {
      return 'bell';
    }
    if (ball.getPosition().y < -BALL.radius) {
      return 'leftBoard';
    }
    if (restStepCount >= REST_STEP_COUNT) {
      return 'atRest';
    }
    return stepCount >= TIMEOUT_STEP_COUNT ? 'timeout' : null;
  }

  function captureFrame(): PuzzleFrame {
    const toolPoses = config.slots.map(() => INITIAL_TOOL_POSE);
    tools.forEach(({ slotIndex, machine }) => (toolPoses[slotIndex] = machine.getPose()));
    const { x, y } = ball.getPosition();
    return {
      timeSec: stepCount * TIME_STEP_SEC,
      ball: { x, y, angle: ball.getAngle() },
      toolPoses,
      workingTool: tools.find(({ slotIndex }) => toolPoses[slotIndex]?.isWorking)?.tool ?? null,
      energy: addThermalEnergy(measureUsableEnergy(boardWorld, machines), initialTotalJ),
      events: [...pendingEvents],
      outcome: getOutcome(),
    };
  }

  let frame = captureFrame();
  const frames = [frame];

  return {
    frames,
    step() {
      if (frame.outcome) {
        return frame;
      }
      pendingEvents.clear();
      machines.forEach(machine => machine.prepareStep());
      world.step(TIME_STEP_SEC);
      stepCount += 1;
      // A ball that the wind holds against a wall can move again when the battery is flat.
      const isAtRest = frame.energy.kinetic < REST_ENERGY_J && frame.workingTool !== 'fan';
      restStepCount = isAtRest ? restStepCount + 1 : 0;
      frame = captureFrame();
      frames.push(frame);
      return frame;
    },
  };
}

/** Returns what a board shows before Start. */
export function getInitialPose({ ball, slots }: PuzzleConfig): BoardPose {
  return {
    ball: { x: ball.x, y: ball.y, angle: 0 },
    toolPoses: slots.map(() => INITIAL_TOOL_POSE),
  };
}

import { TIME_STEP_SEC } from '../../../src/domain/timeStep';
import { GRAVITY_M_PER_SEC2, LEVER } from '../../../src/domain/toolPuzzle/dimensions';
import { createSimulation, RUN_TIMEOUT_SEC } from '../../../src/domain/toolPuzzle/simulation';
import type {
  Direction,
  Obstacle,
  PuzzleConfig,
  PuzzleFrame,
  ToolKind,
} from '../../../src/domain/toolPuzzle/types';
import { getFinalFrame, simulateRun } from '../../../test/toolPuzzleRuns';

const SLOT = { x: 2, y: 2 };
const FLOOR: Obstacle = { kind: 'ledge', x: 3, y: 1.5, width: 6, height: 0.2 };
const BALL_ON_FLOOR = { x: 3, y: 1.85, velocityX: 0 };
const CUP_TOOLS = ['lever', 'pulley', 'spring'] as const;

function createConfig(overrides: Partial<PuzzleConfig> = {}): PuzzleConfig {
  return {
    theme: 'workshop',
    tip: '',
    ball: { x: SLOT.x, y: 4, velocityX: 0 },
    bell: { x: 0, y: 20 },
    slots: [SLOT],
    obstacles: [],
    cards: [],
    solution: [],
    ...overrides,
  };
}

function simulateTool(
  tool: ToolKind,
  overrides: Partial<PuzzleConfig> = {},
  direction: Direction = 1,
) {
  return simulateRun(createConfig(overrides), [{ slotIndex: 0, tool, direction }]);
}

function getFramesAfterCatch(frames: readonly PuzzleFrame[]) {
  return frames.slice(frames.findIndex(frame => frame.workingTool !== null));
}

describe('a run', () => {
  test('drops the ball at the textbook speed of the square root of 2gh', () => {
    const { energy, ball } = getFinalFrame(simulateRun(createConfig(), []));
    const expectedSpeed = Math.sqrt(2 * GRAVITY_M_PER_SEC2 * (4 - ball.y));

    expect(Math.sqrt(2 * energy.kinetic) / expectedSpeed).toBeCloseTo(1, 1);
  });

  test('ends when the ball touches the bell', () => {
    expect(getFinalFrame(simulateRun(createConfig({ bell: SLOT }), [])).outcome).toBe('bell');
  });

  test('ends when the ball leaves the board', () => {
    expect(getFinalFrame(simulateRun(createConfig(), [])).outcome).toBe('leftBoard');
  });

  test('ends when everything is at rest', () => {
    const frames = simulateRun(createConfig({ obstacles: [FLOOR] }), []);

    expect(getFinalFrame(frames).outcome).toBe('atRest');
  });

  test('times out after 15 s of simulation time', () => {
    const gentleSlope = { ...FLOOR, angleDeg: -0.75 };
    const ball = { x: 0.5, y: 1.89, velocityX: 0.26 };

    const finalFrame = getFinalFrame(
      simulateRun(createConfig({ ball, obstacles: [gentleSlope] }), []),
    );

    expect(finalFrame).toMatchObject({ outcome: 'timeout', timeSec: RUN_TIMEOUT_SEC });
  });

  test('records no frame after its outcome', () => {
    const simulation = createSimulation(createConfig({ bell: { x: SLOT.x, y: 4 } }), []);

    simulation.step();

    expect(simulation.frames).toHaveLength(1);
  });

  test('rejects a card in a slot that does not exist', () => {
    const placements = [{ slotIndex: 1, tool: 'ramp', direction: 1 }] as const;

    expect(() => createSimulation(createConfig(), placements)).toThrow('slotIndex=1');
  });
});

describe('a ramp', () => {
  test('sends a falling ball towards its low end', () => {
    expect(getFinalFrame(simulateTool('ramp')).ball.x).toBeGreaterThan(SLOT.x + 1.5);
  });
});

describe.each(CUP_TOOLS)('a %s', tool => {
  test('sends the ball along the same path however it arrived', () => {
    const centred = getFinalFrame(simulateTool(tool)).ball;

    const offCentre = getFinalFrame(
      simulateTool(tool, { ball: { x: 1.3, y: 6, velocityX: 0.45 } }),
    ).ball;

    expect(offCentre.x).toBeCloseTo(centred.x, 2);
  });

  test('mirrors its path when it is flipped', () => {
    const centreOfBoard = { slots: [{ x: 3, y: 2 }], ball: { x: 3, y: 4, velocityX: 0 } };

    const [right, left] = ([1, -1] as const).map(
      direction => getFinalFrame(simulateTool(tool, centreOfBoard, direction)).ball.x - 3,
    );

    expect(left).toBeCloseTo(-right!, 2);
  });

  test('stays latched when the ball misses it', () => {
    const frames = simulateTool(tool, { ball: { x: 5, y: 4, velocityX: 0 } });

    expect(getFinalFrame(frames).toolPoses).toEqual(frames[0]!.toolPoses);
  });
});

describe('a lever', () => {
  test('turns only after its weight has fallen onto it', () => {
    const firstTurningPose = simulateTool('lever')
      .map(frame => frame.toolPoses[0]!)
      .find(pose => pose.rotation > 0);

    expect(firstTurningPose?.weightDrop).toBeGreaterThan(LEVER.freeFall);
  });

  test('throws the ball about three metres', () => {
    const landing = getFramesAfterCatch(simulateTool('lever')).find(
      ({ ball }) => ball.y < SLOT.y - 0.1,
    );

    expect(landing!.ball.x - SLOT.x).toBeCloseTo(3.2, 0);
  });
});

describe('a pulley', () => {
  const getHoistingFrames = () =>
    simulateTool('pulley').filter(frame => frame.workingTool === 'pulley');

  test('lifts the ball as far as its weight falls', () => {
    const { ball, toolPoses } = getFinalFrame(getHoistingFrames());

    expect(ball.y - SLOT.y).toBeCloseTo(toolPoses[0]!.weightDrop, 2);
  });

  test('accelerates like an Atwood machine of 2 kg against 1.15 kg', () => {
    const [first, second, third] = getHoistingFrames()
      .slice(20)
      .map(frame => frame.ball.y);
    const acceleration = (first! - 2 * second! + third!) / TIME_STEP_SEC ** 2;

    expect(acceleration).toBeCloseTo((GRAVITY_M_PER_SEC2 * (2 - 1.15)) / (2 + 1.15), 1);
  });

  test('stalls under a ceiling', () => {
    const ceiling = { ...FLOOR, y: 3.5 };

    const frames = simulateTool('pulley', {
      ball: { ...SLOT, y: 2.8, velocityX: 0 },
      obstacles: [ceiling],
    });

    expect(getFinalFrame(frames).outcome).toBe('atRest');
  });
});

describe('a spring', () => {
  test('shoots the ball above the height from which it fell', () => {
    const heights = getFramesAfterCatch(simulateTool('spring')).map(frame => frame.ball.y);

    expect(Math.max(...heights)).toBeGreaterThan(4.5);
  });

  test('fires only once when the ball falls back into it', () => {
    const wall: Obstacle = { kind: 'wall', x: 2.85, y: 4, width: 0.5, height: 6 };

    const events = simulateTool('spring', { obstacles: [wall] }).flatMap(frame => frame.events);

    expect(events.filter(event => event === 'sprung')).toHaveLength(1);
  });
});

describe('a fan', () => {
  const ballOnFloor = { ball: BALL_ON_FLOOR, obstacles: [FLOOR] };

  test('blows the ball away', () => {
    expect(getFinalFrame(simulateTool('fan', ballOnFloor)).ball.x).toBeGreaterThan(4);
  });

  test('runs until its battery is flat', () => {
    expect(getFinalFrame(simulateTool('fan', ballOnFloor)).energy.chemical).toBe(0);
  });

  test('keeps its charge while the ball is behind it', () => {
    expect(getFinalFrame(simulateTool('fan', ballOnFloor, -1)).toolPoses[0]!.charge).toBe(1);
  });

  test('does not blow through a wall', () => {
    const wall: Obstacle = { kind: 'wall', x: 2.6, y: 2, width: 0.2, height: 1 };

    const frames = simulateTool('fan', { ball: BALL_ON_FLOOR, obstacles: [FLOOR, wall] });

    expect(getFinalFrame(frames).ball.x).toBeCloseTo(BALL_ON_FLOOR.x);
  });
});

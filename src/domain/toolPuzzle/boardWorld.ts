import { type Body, Box, Circle, World } from 'planck';
import { BALL, BOARD, GRAVITY_M_PER_SEC2 } from './dimensions';
import type { PuzzleConfig } from './types';

const HARD_SURFACE = { friction: 0.5, restitution: 0.2 };
const JELLY_SURFACE = { friction: 0, restitution: 0.85 };
/** Stands for rolling resistance, so that a ball on a level ledge comes to rest. */
const BALL_ANGULAR_DAMPING_PER_SEC = 1;
const SIDE_WALL_HALF_WIDTH_M = 0.5;

export interface BoardWorld {
  world: World;
  ground: Body;
  ball: Body;
}

/** Creates the ball, the obstacles and the two side walls. The board's bottom is open. */
export function createBoardWorld(config: PuzzleConfig): BoardWorld {
  const world = new World({ gravity: { x: 0, y: -GRAVITY_M_PER_SEC2 }, allowSleep: false });
  const ground = world.createBody();
  for (const x of [-SIDE_WALL_HALF_WIDTH_M, BOARD.width + SIDE_WALL_HALF_WIDTH_M]) {
    const sideWall = new Box(SIDE_WALL_HALF_WIDTH_M, BOARD.height, { x, y: BOARD.height / 2 });
    ground.createFixture(sideWall, HARD_SURFACE);
  }
  for (const { kind, x, y, width, height, angleDeg = 0 } of config.obstacles) {
    const box = new Box(width / 2, height / 2, { x, y }, (angleDeg * Math.PI) / 180);
    ground.createFixture(box, kind === 'jelly' ? JELLY_SURFACE : HARD_SURFACE);
  }

  const ball = world.createDynamicBody({
    position: config.ball,
    linearVelocity: { x: config.ball.velocityX, y: 0 },
    angularVelocity: -config.ball.velocityX / BALL.radius,
    angularDamping: BALL_ANGULAR_DAMPING_PER_SEC,
  });
  const density = BALL.massKg / (Math.PI * BALL.radius ** 2);
  ball.createFixture(new Circle(BALL.radius), { density, friction: HARD_SURFACE.friction });
  return { world, ground, ball };
}

import { Sprite } from '../board/Sprite';

export function RampView() {
  return <Sprite image="games/tool-puzzle/ramp" y={-0.2} width={1.4} height={0.9} />;
}

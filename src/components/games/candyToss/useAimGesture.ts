import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FULCRUM_LIMITS, getAngleTowards } from '../../../domain/candyToss/ballistics';
import { getFulcrumRatioAt, isOnLever } from '../../../domain/candyToss/lever';
import type { Aim } from '../../../domain/candyToss/types';
import { toGamePoint } from '../shared/viewport';
import type { TossPieceProps } from './pieceProps';

/** A drag that starts on the lever moves the fulcrum, and any other drag sets the angle. */
export function useAimGesture(
  { config, toss, viewport }: TossPieceProps,
  onAimChange: (change: Partial<Aim>) => void,
) {
  const { lockedControl, maxFulcrumRatio = FULCRUM_LIMITS.max } = config;
  const { isAiming } = toss;
  const draggedControl = useSharedValue<keyof Aim>('angleDeg');
  const draggedValue = useSharedValue<number | null>(null);

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('aim-drag')
        .enabled(isAiming)
        .onBegin(touch => {
          draggedControl.set(isOnLever(toGamePoint(viewport, touch)) ? 'fulcrumRatio' : 'angleDeg');
          draggedValue.set(null);
        })
        .onUpdate(touch => {
          const control = draggedControl.value;
          const point = toGamePoint(viewport, touch);
          const value =
            control === 'angleDeg'
              ? getAngleTowards(point)
              : getFulcrumRatioAt(point.x, maxFulcrumRatio);
          if (control !== lockedControl && value !== draggedValue.value) {
            draggedValue.set(value);
            scheduleOnRN(onAimChange, { [control]: value });
          }
        }),
    [isAiming, viewport, lockedControl, maxFulcrumRatio, draggedControl, draggedValue, onAimChange],
  );
}

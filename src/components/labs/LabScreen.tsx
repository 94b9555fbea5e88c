import type { ComponentType } from 'react';
import { useLabSession } from '../../hooks/useLabSession';
import type { ScreenProps } from '../../navigation/routes';
import type { LabProps } from './frame/LabFrame';

/** Opening one lab evaluates the modules of no other. */
const LAB_LOADERS: Record<string, () => ComponentType<LabProps>> = {
  t1: () => require('./crate/CrateLab').CrateLab,
  t2: () => require('./hoist/HoistLab').HoistLab,
  t3: () => require('./lever/LeverLab').LeverLab,
  t4: () => require('./machine/MachineLab').MachineLab,
  t5: () => require('./sorting/SortingLab').SortingLab,
  t6: () => require('./slide/SlideLab').SlideLab,
  t7: () => require('./track/TrackLab').TrackLab,
  t8: () => require('./chain/ChainLab').ChainLab,
};

export function LabScreen({ route }: ScreenProps<'Lab'>) {
  const { topicId } = route.params;
  const session = useLabSession(topicId);
  const LabView = LAB_LOADERS[topicId]!();
  return <LabView session={session} />;
}

import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

export const seekVideo = jest.fn();

interface FakeVideoProps {
  ref: Ref<{ seek: typeof seekVideo }>;
}

/** Stands in for react-native-video. A test reads its props and fires its events. */
export default function FakeVideo({ ref, ...videoProps }: FakeVideoProps) {
  useImperativeHandle(ref, () => ({ seek: seekVideo }));
  return <View {...videoProps} testID="video" />;
}

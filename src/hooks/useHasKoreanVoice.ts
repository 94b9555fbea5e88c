import { useQuery } from '@tanstack/react-query';
import { useAppContext } from './useAppContext';

export function useHasKoreanVoice(): boolean {
  const { speech } = useAppContext().services;
  const { data } = useQuery({
    queryKey: ['hasKoreanVoice'],
    queryFn: () => speech.hasKoreanVoice(),
    networkMode: 'always',
    gcTime: Infinity,
  });
  return data ?? false;
}

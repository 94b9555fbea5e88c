import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AppContext } from '../../hooks/useAppContext';
import { useAppStartup } from '../../hooks/useAppStartup';
import type { DeviceServices } from '../../services/deviceServices';
import { LaunchView } from './LaunchView';

interface AppContextProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function AppContextProvider({ services, children }: AppContextProviderProps) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  );
  const context = useAppStartup(services, queryClient);
  if (!context) {
    return <LaunchView />;
  }
  return (
    <QueryClientProvider client={queryClient}>
      <AppContext value={context}>{children}</AppContext>
    </QueryClientProvider>
  );
}

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { UiProvider } from '@/components/UiProvider';
import { FONT_SOURCES } from '@/constants/fonts';
import { RootNavigator } from '@/navigation/RootNavigator';
import { StartupFailure } from '@/screens/startup/StartupFailure';
import { StorageNotices } from '@/screens/startup/StorageNotices';
import { useAppSelector } from '@/store/hooks';

import type { Runtime } from './runtime';

void SplashScreen.preventAutoHideAsync();

/** Requests run whatever the reported connection state is, and their callers show a failure at once. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function App({ runtime }: { runtime: Runtime }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <Provider store={runtime.store}>
      <QueryClientProvider client={queryClient}>
        <AppContent runtime={runtime} />
      </QueryClientProvider>
    </Provider>
  );
}

function AppContent({ runtime }: { runtime: Runtime }) {
  const theme = useAppSelector((state) => state.settings.theme);
  const isHapticsEnabled = useAppSelector((state) => state.settings.isHapticsEnabled);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [attempt, setAttempt] = useState(0);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    runtime.start().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [runtime, attempt]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <UiProvider themePreference={theme} isHapticsEnabled={isHapticsEnabled}>
      {status === 'failed' ? (
        <StartupFailure onRetry={() => setAttempt(attempt + 1)} />
      ) : (
        <StorageNotices>
          <RootNavigator />
        </StorageNotices>
      )}
    </UiProvider>
  );
}

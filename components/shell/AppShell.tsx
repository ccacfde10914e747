import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/ui/content/EmptyState';
import { ICON_FONT } from '@/components/ui/content/Icon';
import { SystemThemed } from '@/components/ui/frames/Themed';
import { OverlayHost } from '@/components/ui/overlays/OverlayHost';
import { usePalette } from '@/hooks/usePalette';
import { queryClient } from '@/lib/features/queries';
import { say } from '@/lib/i18n';
import { WIDEST_SCREEN } from '@/lib/theme/metrics';
import { FONTS } from '@/lib/theme/type';

import { Failure, ScreenFailure } from './Failure';
import { useLaunch } from './useLaunch';

void SplashScreen.preventAutoHideAsync();

interface BackdropProps {
  children: ReactNode;
}

function Backdrop({ children }: BackdropProps) {
  const colors = usePalette();
  return (
    <View style={[styles.window, { backgroundColor: colors.screen }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

function Launched() {
  const [fontsLoaded, fontError] = useFonts({ ...FONTS, ...ICON_FONT });
  const launch = useLaunch();
  const isStarting = launch.stage === 'starting' || !(fontsLoaded || fontError);
  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  if (isStarting) return null;
  if (launch.stage === 'waiting')
    return <EmptyState icon="tab" title={say('launch.otherTab')} line={say('launch.closeOtherTab')} />;
  if (launch.stage === 'failed') {
    return (
      <Failure
        title={say('launch.failed')}
        error={launch.error}
        actionLabel={say('common.tryAgain')}
        onPress={launch.retry}
      />
    );
  }
  return (
    <OverlayHost>
      <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ScreenFailure}>
        <Stack.Screen name="(tabs)" />
        {/* A swipe from the edge would take a drag on a crop handle for Back. */}
        <Stack.Screen name="scan" options={{ gestureEnabled: false }} />
      </Stack>
    </OverlayHost>
  );
}

export function AppShell() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SystemThemed>
          <Backdrop>
            <QueryClientProvider client={queryClient}>
              <Launched />
            </QueryClientProvider>
          </Backdrop>
        </SystemThemed>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: WIDEST_SCREEN },
});

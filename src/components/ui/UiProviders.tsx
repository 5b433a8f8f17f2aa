import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '../../context/DialogContext';
import { RecentTapProvider } from '../../context/RecentTapContext';
import { ToastProvider } from '../../context/ToastContext';
import { DoubleTapBlocker } from './overlay/DoubleTapBlocker';
import { OverlayHostProvider } from './overlay/OverlayHost';

export function UiProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ToastProvider>
            <DialogProvider>
              <RecentTapProvider>
                <OverlayHostProvider>{children}</OverlayHostProvider>
                <DoubleTapBlocker />
              </RecentTapProvider>
            </DialogProvider>
          </ToastProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { useQueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import EmptyState from '../states/EmptyState';
import Screen from './Screen';

// Catches a screen that fails to draw, which would otherwise close the app.
export default function CrashBoundary({ children }) {
  const queryClient = useQueryClient();
  return (
    <ErrorBoundary
      FallbackComponent={CrashNotice}
      // If the first screen fails, the splash screen is still up.
      onError={() => SplashScreen.hide()}
      // A cached reply may be what the screen failed on.
      onReset={() => queryClient.clear()}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashNotice({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        message={t('crash.title')}
        hint={t('crash.hint')}
        action={{ title: t('crash.restart'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

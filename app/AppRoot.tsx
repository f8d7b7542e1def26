import { skipToken } from '@reduxjs/toolkit/query/react';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useSyncExternalStore, type ReactElement } from 'react';
import { FirstSyncScreen } from '@/components/auth/FirstSyncScreen';
import { UnavailableScreen } from '@/components/auth/UnavailableScreen';
import { ErrorBoundary } from '@/components/common/states/ErrorBoundary';
import { DesignSystemProvider } from '@/components/common/theme/DesignSystemProvider';
import { WorkspaceProvider } from '@/components/session/WorkspaceProvider';
import { SessionContext, useServices } from '@/components/session/contexts';
import { useAppSelector } from '@/components/session/state/reduxStore';
import { useLocalQuery, type LocalQueryState } from '@/components/session/useLocalQuery';
import { workspaceQuery, type Workspace } from '@/services/auth/workspace.queries';
import type { Session } from '@/services/auth/session';
import { AuthNavigator } from './navigation/AuthNavigator';
import { MainNavigator } from './navigation/MainNavigator';

export function AppRoot(): ReactElement {
  const { auth } = useServices();
  const session = useSyncExternalStore(auth.session.subscribe, auth.session.get);
  const workspaceState = useLocalQuery(workspaceQuery, session ? undefined : skipToken);
  const appearance = workspaceState.currentData?.preferences.appearance ?? 'system';
  return (
    <DesignSystemProvider appearance={appearance} onReady={hideSplashScreen}>
      <ErrorBoundary>
        <SessionContext value={session}>
          <AppContent session={session} workspaceState={workspaceState} />
        </SessionContext>
      </ErrorBoundary>
    </DesignSystemProvider>
  );
}

interface AppContentProps {
  session: Session | null;
  workspaceState: LocalQueryState<Workspace | null>;
}

function AppContent({ session, workspaceState }: AppContentProps): ReactElement | null {
  const { auth } = useServices();
  const { status, errorCode } = useAppSelector((state) => state.auth);
  const { currentData: workspace, isError, refetch } = workspaceState;

  if (status === 'signed_out') return <AuthNavigator />;
  if (status === 'unavailable')
    return <UnavailableScreen errorCode={errorCode} onRetry={() => auth.restoreSession()} />;
  if (!session) return null;
  if (workspace === undefined)
    return isError ? <UnavailableScreen errorCode={null} onRetry={refetch} /> : null;
  if (workspace === null) return <FirstSyncScreen />;
  return (
    <WorkspaceProvider workspace={workspace}>
      <MainNavigator />
    </WorkspaceProvider>
  );
}

import { createContext, use, type Context } from 'react';
import type { Formatters } from '@/i18n/formatters';
import type { AppServices } from '@/services/appServices';
import type { Session } from '@/services/auth/session';
import type { Workspace } from '@/services/auth/workspace.queries';
import type { CallService } from '@/services/calls/call.service';
import type { PushService } from '@/services/push/push.service';
import type { NativeViews } from '@/services/schedule/nativeViews';

export interface Services extends AppServices {
  calls: CallService;
  push: PushService;
  views: NativeViews;
}

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);
export const TodayContext = createContext<string | null>(null);
export const FormattersContext = createContext<Formatters | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

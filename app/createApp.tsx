import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as ReduxProvider } from 'react-redux';
import { ServicesContext, type Services } from '@/components/session/contexts';
import { createReduxStore } from '@/components/session/state/reduxStore';
import type { Environment } from '@/environment/environment';
import { i18n } from '@/i18n/i18n';
import type { Adapters } from '@/services/adapters';
import { createAppServices } from '@/services/appServices';
import type { Backend } from '@/services/backend';
import { createCallService } from '@/services/calls/call.service';
import { createPushService } from '@/services/push/push.service';
import { AppRoot } from './AppRoot';

/**
 * Starts the services and returns the root component. Entry files call it at module scope, because
 * a launch for a call, a push or a background task may never mount a component.
 */
export function createApp(
  environment: Environment,
  backend: Backend,
  adapters: Adapters,
): ComponentType {
  void preventAutoHideAsync();
  const appServices = createAppServices(environment, backend, adapters.devices);
  const calls = createCallService(appServices, adapters.callDevices);
  const push = createPushService(appServices, calls);
  const services: Services = { ...appServices, calls, push, views: adapters.views };
  const reduxStore = createReduxStore(services);

  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ReduxProvider store={reduxStore}>
          <I18nextProvider i18n={i18n}>
            <AppRoot />
          </I18nextProvider>
        </ReduxProvider>
      </ServicesContext>
    );
  };
}

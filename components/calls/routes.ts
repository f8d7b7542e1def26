import { MODAL_OPTIONS, defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import { CallScreen } from './call/CallScreen';
import { DialPadScreen } from './dialPad/DialPadScreen';
import { CallReadinessScreen } from './readiness/CallReadinessScreen';

export type CallRoutes = {
  DialPad: { number?: string } | undefined;
  Call: undefined;
  CallReadiness: undefined;
};

export const callScreens: ScreenDefinition[] = [
  defineScreen({ name: 'DialPad', component: DialPadScreen, path: 'dial', options: MODAL_OPTIONS }),
  defineScreen({ name: 'Call', component: CallScreen, options: MODAL_OPTIONS }),
  defineScreen({ name: 'CallReadiness', component: CallReadinessScreen, path: 'call-readiness' }),
];

import { fireEvent, screen } from '@testing-library/react-native';
import { RING_ID, buildRingPush } from '@/tests/support/calls/callFixtures';
import { waitUntil } from '@/tests/support/waitUntil';
import type { TestApp } from './launchApp';

/** The name of a control to press, or any other action. */
export type Step = string | RegExp | ((app: TestApp) => unknown);

/** Presses the last enabled control named `name`. */
export async function pressControl(name: string | RegExp) {
  const controls = await screen.findAllByRole(/^(button|tab|radio|switch)$/, {
    name,
    disabled: false,
  });
  await fireEvent.press(controls.at(-1));
}

/** Jest computes no layout, so content that waits for its container's size needs this event. */
export async function reportLayout() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  for (const view of screen.container.queryAll(({ props }) => !!props.onLayout)) {
    await fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
}

export const longPressText = (text: string | RegExp) => async () =>
  fireEvent((await screen.findAllByText(text))[0], 'longPress');
export const typeText = (label: string, text: string) => async () =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export function receiveCall({ callDevices, users, lines, customers }: TestApp) {
  const payload = buildRingPush({
    user_id: users.maya.id,
    line_id: lines.service.id,
    customer_id: customers.dana.id,
  });
  callDevices.ui.emit({ type: 'pushDisplayed', callId: RING_ID, payload });
}

export async function connectCall(app: TestApp) {
  const { ui, signalling } = app.callDevices;
  receiveCall(app);
  await pressControl('Answer');
  ui.emit({ type: 'audioSessionChanged', isActive: true });
  await waitUntil(() => signalling.inviteTokens.length > 0);
  signalling.lastSession.emit({ type: 'connected' });
}

export function connectBluetooth({ callDevices }: TestApp, current = 'earpiece') {
  const routes = { current, available: ['earpiece', 'speaker', 'bluetooth'] };
  callDevices.ui.emit({ type: 'audioRoutesChanged', routes });
}

export function switchToCellular({ devices }: TestApp) {
  devices.networkType.set('cellular');
}

import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, type TestApp } from './launchApp';
import { linking } from '@/app/navigation/linking';
import { STACK_SCREENS } from '@/app/navigation/screens';
import { getConversationId } from '@/domain/collections/texting';
import { i18n } from '@/i18n/i18n';
import { DESTINATION, RING_ID } from '@/tests/support/calls/callFixtures';
import { CALL_VIEWS, SIGN_IN_VIEWS, STACK_CASES, TAB_CASES } from './screenCases';
import { listControlDefects } from './listControlDefects';
import { pressControl, receiveCall, type Step } from './steps';

const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');
let app: TestApp;

beforeEach(() => jest.clearAllMocks());

async function expectView(steps: Step[], expectedText: string | RegExp) {
  for (const step of steps) await (typeof step === 'function' ? step(app) : pressControl(step));

  await screen.findAllByText(expectedText);
  await waitFor(() => expect(screen.queryAllByLabelText(i18n.t('loading'))).toHaveLength(0));
  expect(screen.queryByText(i18n.t('error.title'))).toBeNull();
  expect([...consoleError.mock.calls, ...consoleWarn.mock.calls]).toEqual([]);
  expect(listControlDefects()).toEqual([]);
}

function testViews(views = {}) {
  for (const [viewName, [steps, expectedText]] of Object.entries(views)) {
    test(`shows ${viewName}`, () => expectView(steps, expectedText));
  }
}

describe('with the sample company', () => {
  // No view changes what another one expects, so they share one launch, which halves the run time.
  beforeAll(async () => {
    app = await launchApp();
  });
  afterAll(() => app.close());

  describe.each(Object.entries(TAB_CASES))('the %s tab', (name, { expectedText, views }) => {
    beforeEach(() => app.renderRoutes({ name: 'Tabs', params: { screen: name } }));

    testViews({ 'its content': [[], expectedText], ...views });
  });

  describe.each(Object.entries(STACK_CASES))('%s', (name, { getParams, expectedText, views }) => {
    beforeEach(() => app.renderRoutes({ name, params: getParams?.(app) }));

    testViews({ 'its content': [[], expectedText], ...views });
  });
});

describe('Call', () => {
  beforeEach(async () => {
    app = await launchApp();
    await app.renderRoutes({ name: 'Outbox' });
  });
  afterEach(() => app.close());

  testViews(CALL_VIEWS);

  describe('Text back', () => {
    const replyPattern = /I’m driving/;
    const listSentReplies = () =>
      app.backend.list('messages').filter(({ body }) => replyPattern.test(body));

    beforeEach(async () => {
      receiveCall(app);
      await pressControl('Text back');
    });

    test('texts the caller from the line that rang', async () => {
      await pressControl(replyPattern);

      const conversation_id = getConversationId(app.lines.service.id, DESTINATION.party.number);
      await waitFor(() => expect(listSentReplies()).toMatchObject([{ conversation_id }]));
    });

    test('declines the call', async () => {
      await pressControl(replyPattern);

      const { endCall } = app.callDevices.ui;
      await waitFor(() => expect(endCall).toHaveBeenCalledWith(RING_ID, 'declined'));
    });

    test('sends the reply if the call ends while the sheet closes', async () => {
      await pressControl(replyPattern);

      app.callDevices.ui.emit({ type: 'ended', callId: RING_ID });

      await waitFor(() => expect(listSentReplies()).toHaveLength(1));
    });

    test('“Write your own” opens the caller’s conversation', async () => {
      await pressControl(/Write your own/);

      await waitFor(() =>
        expect(app.navigation.getCurrentRoute()).toMatchObject({
          name: 'Conversation',
          params: { lineId: app.lines.service.id, number: DESTINATION.party.number },
        }),
      );
    });
  });
});

describe('SignIn', () => {
  beforeEach(async () => {
    app = await launchApp();
    await app.auth.signOut();
    await app.renderRoutes({ name: 'SignIn' });
  });
  afterEach(() => app.close());

  testViews(SIGN_IN_VIEWS);
});

test('the cases cover every tab', () => {
  expect(Object.keys(TAB_CASES)).toEqual(Object.keys(linking.config.screens.Tabs.screens));
});

test('the cases cover every stack route', () => {
  const routeNames = STACK_SCREENS.map(({ name }) => name);

  expect([...Object.keys(STACK_CASES), 'Call'].sort()).toEqual(routeNames.sort());
});

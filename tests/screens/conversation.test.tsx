import { StackActions } from '@react-navigation/native';
import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, type TestApp } from './launchApp';
import { pressControl, typeText } from './steps';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

afterEach(() => app.close());

function listDraftInputs(text: string) {
  return screen.queryAllByDisplayValue(text, { includeHiddenElements: true });
}

function getServerConversation({ phone }) {
  return app.backend.list('conversations').find(({ number }) => number === phone);
}

function openConversation({ phone }) {
  const params = { lineId: app.lines.service.id, number: phone };
  return app.renderRoutes({ name: 'Conversation', params });
}

test('a draft that is sent from a second screen of its conversation leaves the first', async () => {
  const params = { lineId: app.lines.service.id, number: app.customers.dana.phone };
  await app.renderRoutes({ name: 'Conversation', params });
  await typeText('Text Dana', 'See you at nine')();
  app.navigation.dispatch(StackActions.push('Conversation', params));
  await waitFor(() => expect(listDraftInputs('See you at nine')).toHaveLength(2));

  await pressControl('Send');

  await waitFor(() => expect(listDraftInputs('See you at nine')).toHaveLength(0));
});

test('a reply does not answer a customer’s text that the phone has not received', async () => {
  const { dana } = app.customers;
  await openConversation(dana);
  await typeText('Text Dana', 'See you at 3')();
  await waitFor(() => expect(getServerConversation(dana).unread_count).toBe(0));
  app.backend.isReachable = false;
  await app.backend.runTransaction((transaction) =>
    transaction.update('conversations', getServerConversation(dana).id, {
      last_inbound_message_id: 'newer',
    }),
  );
  app.backend.isReachable = true;

  await pressControl('Send');

  await waitFor(() => expect(getServerConversation(dana).last_message.body).toBe('See you at 3'));
  expect(getServerConversation(dana).needs_reply).toBe(true);
});

describe('a text whose photo is still uploading', () => {
  let upload: { signal: AbortSignal; finish(): void };

  beforeEach(() => {
    const { interceptRequest } = app.backend;
    app.backend.interceptRequest = async (name, ...rest) => {
      if (name === 'startUpload') return { upload_url: 'https://storage.example/upload' };
      return name === 'completeUpload' ? null : interceptRequest(name, ...rest);
    };
    app.devices.media.uploadFile = (_uri, _url, { signal }) =>
      new Promise((resolve, reject) => {
        upload = { signal, finish: () => resolve(200) };
        signal.addEventListener('abort', reject);
      });
  });

  async function sendPhoto(customer) {
    const { media } = app.devices;
    const photo = { uri: media.createTemporaryFile('photo'), name: 'valve', mime: 'image/jpeg' };
    media.pickFiles.mockResolvedValueOnce([photo]);
    await openConversation(customer);
    await pressControl(/^Attach/);
    await pressControl(/Take a photo/);
    await screen.findByRole('button', { name: /^Remove / });
    await pressControl('Send');
    await waitFor(() => expect(screen.queryByRole('button', { name: /^Remove / })).toBeNull());
  }

  async function openDiscardConfirmation() {
    await fireEvent(await screen.findByRole('button', { name: 'Photo: valve.jpg' }), 'longPress');
    await pressControl(/Discard/);
    await screen.findByText('Discard this text?');
  }

  test('stops the assistant', async () => {
    const { dana } = app.customers;
    expect(getServerConversation(dana).ai_active).toBe(true);

    await sendPhoto(dana);

    await waitFor(() => expect(getServerConversation(dana).ai_active).toBe(false));
  });

  test('pauses an assistant that has not started', async () => {
    const { harold } = app.customers;

    await sendPhoto(harold);

    await waitFor(() =>
      expect(getServerConversation(harold).ai_paused_at).toBeGreaterThanOrEqual(app.nowMs),
    );
  });

  test('aborts its upload when it is discarded', async () => {
    await sendPhoto(app.customers.harold);
    await openDiscardConfirmation();

    await pressControl('Discard');

    await waitFor(() => expect(upload.signal.aborted).toBe(true));
  });

  test('aborts its upload when it is discarded in Waiting to send', async () => {
    await sendPhoto(app.customers.harold);
    app.navigation.navigate('Outbox');
    await waitFor(() => expect(screen.getAllByRole('button', { name: 'Discard' })).toHaveLength(1));
    await pressControl('Discard');
    await screen.findByText('Discard this?');

    await pressControl('Discard');

    await waitFor(() => expect(upload.signal.aborted).toBe(true));
  });

  test('is reported as sent if the upload ends before Discard is confirmed', async () => {
    const { harold } = app.customers;
    await sendPhoto(harold);
    await openDiscardConfirmation();
    upload.finish();
    await waitFor(() =>
      expect(getServerConversation(harold).last_message.media_types).toEqual(['image']),
    );

    await pressControl('Discard');

    expect(await screen.findByText(/was sent before it could be discarded/)).toBeOnTheScreen();
  });
});

describe('a photo that is taken after Android has destroyed the activity', () => {
  beforeEach(async () => {
    const { media } = app.devices;
    await openConversation(app.customers.dana);
    await pressControl(/^Attach/);
    await pressControl(/Take a photo/);
    await waitFor(() => expect(media.pickFiles).toHaveBeenCalled());
    await cleanup();
    const photo = { uri: media.createTemporaryFile('photo'), name: '', mime: 'image/jpeg' };
    media.takeInterruptedFiles.mockResolvedValueOnce([photo]);
  });

  test('is attached when its conversation opens again', async () => {
    await openConversation(app.customers.dana);

    expect(await screen.findByRole('button', { name: /^Remove Photo/ })).toBeOnTheScreen();
  });

  test('is not taken by another conversation that opens first', async () => {
    await openConversation(app.customers.harold);
    await screen.findByLabelText('Text Harold');
    await cleanup();

    await openConversation(app.customers.dana);

    expect(await screen.findByRole('button', { name: /^Remove Photo/ })).toBeOnTheScreen();
  });
});

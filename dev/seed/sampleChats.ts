import { summarizeTeamMessage } from '@/domain/chat/appendTeamMessage';
import { getDirectChatId } from '@/domain/chat/chatAccess';
import type { NewFieldsOf, TeamChat, User } from '@/domain/documents';
import { MINUTE_MS } from '@/domain/time';
import { createMessageNotification } from '@/functions/src/chat/chatNotifications';
import type { SeedFields } from './SeedData';
import { getSampleCardId, type SampleCompany } from './sampleCompany';
import { uploadSamplePhoto } from './sampleMedia';
import { addSampleNotification } from './sampleNotifications';

type SampleMessage = [
  author: User,
  ageMin: number,
  body: string,
  content?: Pick<NewFieldsOf<'team_messages'>, 'media' | 'card_id'>,
];

export async function addSampleChats(sample: SampleCompany): Promise<void> {
  const { maya, grace, luis, dev } = sample.users;
  const card_id = getSampleCardId(sample.customers.dana);
  const media = [await uploadSamplePhoto(sample, 'stockroom')];
  const createGroup = (name: string, members: User[]): SeedFields<'team_chats'> => ({
    name,
    member_ids: members.map(({ id }) => id),
  });
  const createDirect = (teammate: User): SeedFields<'team_chats'> => ({
    id: getDirectChatId(maya.id, teammate.id),
    kind: 'direct',
    member_ids: [maya.id, teammate.id],
  });

  addChat(sample, createGroup('Service crew', [maya, grace, luis, dev]), [
    [dev, 131, 'Hard freeze tonight. Extra pipe wrap is by the back door.'],
    [grace, 31, '@Maya Dana’s leak got worse. She may want it replaced today.', { card_id }],
    [maya, 27, 'Do we have a 50-gallon in the shop?'],
    [dev, 19, 'One left. I put your name on it.', { media }],
    [luis, 5, 'I can bring it over by 11.'],
  ]);
  addChat(sample, createDirect(grace), [
    [maya, 95, 'Starting at Harold’s, then south for the rest of the morning.'],
    [grace, 8, 'Can you fit Marcus Bell in today?'],
  ]);
  addChat(sample, createGroup('Office', [maya, grace]), [
    [grace, 1500, 'The supplier moved our delivery to Thursday.'],
    [maya, 1480, 'Thanks. I’ll tell the crew.'],
  ]);
  addChat(sample, createDirect(luis), [
    [luis, 2950, 'Van 2 is due for an oil change.'],
    [maya, 2900, 'Book it for Friday afternoon.'],
  ]);
}

/** Each member has read up to their own last message, and is notified of the rest. */
function addChat(
  sample: SampleCompany,
  fields: SeedFields<'team_chats'>,
  messages: SampleMessage[],
): void {
  const chat: TeamChat = sample.seed.add('team_chats', fields);
  for (const [author, ageMin, body, content] of messages) {
    const message = sample.seed.add('team_messages', {
      ...content,
      chat_id: chat.id,
      owner_id: author.id,
      author_id: author.id,
      sequence: chat.last_sequence + 1,
      body,
      created_at: sample.nowMs - ageMin * MINUTE_MS,
    });
    chat.last_sequence = message.sequence;
    chat.last_message = summarizeTeamMessage(message);
    chat.read_sequences = { ...chat.read_sequences, [author.id]: message.sequence };
    if (message.sequence < messages.length) continue;
    const notification = createMessageNotification(chat, author, message);
    for (const userId of chat.member_ids.filter((id) => id !== author.id)) {
      addSampleNotification(sample.seed, userId, { ...notification, at: message.created_at });
    }
  }
}

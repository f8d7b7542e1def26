import type { SavedReply } from '@/domain/texting/savedReplies';
import { MINUTE_MS } from '@/domain/time';
import { addConversation, enableAssistant, type SeedText } from './conversations';
import type { SampleCompany } from './sampleCompany';
import { uploadSamplePhoto, uploadSampleVideo } from './sampleMedia';

const MINUTES_PER_DAY = 24 * 60;

const SAVED_REPLIES: SavedReply[] = [
  {
    id: 'running-late',
    title: 'Running late',
    body: 'Hi {customer}, it’s {me} from Juniper. I’m running about 20 minutes behind. Sorry for the wait!',
  },
  {
    id: 'photo',
    title: 'Ask for a photo',
    body: 'Could you text us a photo of the problem, {customer}? It helps us bring the right parts.',
  },
  {
    id: 'thanks',
    title: 'Thanks after a job',
    body: 'Thanks for choosing Juniper, {customer}. Text us here if anything comes up. {me}',
  },
];

export async function addSampleTexts(sample: SampleCompany): Promise<void> {
  const { seed, customers, nowMs } = sample;
  const { maya, grace, luis } = sample.users;
  const { main, service } = sample.lines;
  const [waterHeater, leak, sink, valve, video] = await Promise.all([
    uploadSamplePhoto(sample, 'waterHeater'),
    uploadSamplePhoto(sample, 'leak'),
    uploadSamplePhoto(sample, 'sink'),
    uploadSamplePhoto(sample, 'valve'),
    uploadSampleVideo(sample),
  ]);
  const createText = (ageMinutes: number, body: string, sender?: SeedText['sender']): SeedText => ({
    body,
    sender,
    created_at: nowMs - ageMinutes * MINUTE_MS,
  });
  sample.organisation.saved_replies = SAVED_REPLIES;
  enableAssistant(sample, service);

  addConversation(seed, {
    line: service,
    customer: customers.marcus,
    ai_active: true,
    unread_count: 2,
    texts: [
      createText(12, 'Our furnace quit overnight.'),
      createText(
        11,
        'This is the automated assistant at Juniper Plumbing & Heating. Is the thermostat showing anything?',
        'ai',
      ),
      createText(10, 'Still no heat here.'),
    ],
  });
  addConversation(seed, {
    line: service,
    customer: customers.dana,
    ai_active: true,
    ai_paused_at: null,
    unread_count: 1,
    texts: [
      createText(
        MINUTES_PER_DAY + 40,
        'Hi, our water heater is dripping. Can someone take a look?',
      ),
      createText(96, 'You’re booked for today, Dana.', grace),
      {
        ...createText(54, 'Is it gas or electric?', maya),
        status: 'failed',
        error_code: 'text_unreachable',
      },
      createText(38, 'Sorry we missed you, Dana. Could you send a photo of the problem?', 'ai'),
      { ...createText(35, 'It’s leaking faster now.'), media: [waterHeater, leak, video] },
    ],
  });
  addConversation(seed, {
    line: service,
    customer: customers.priya,
    texts: [
      createText(92, 'Are we still on for the kitchen drain?'),
      createText(86, 'We are. See you soon, Priya.', maya),
    ],
  });
  addConversation(seed, {
    line: service,
    customer: customers.harold,
    texts: [
      createText(
        MINUTES_PER_DAY + 100,
        'A reminder from Juniper Plumbing & Heating: your visit is tomorrow.',
        'system',
      ),
      createText(119, 'On my way, about 15 minutes.', maya),
    ],
  });
  addConversation(seed, {
    line: main,
    customer: customers.owen,
    texts: [
      createText(MINUTES_PER_DAY + 25, 'How do we get to the crawl space, Owen?', grace),
      createText(MINUTES_PER_DAY + 10, 'Side gate is open. Dog is friendly!'),
    ],
  });
  addConversation(seed, {
    line: main,
    customer: customers.tom,
    texts: [
      createText(MINUTES_PER_DAY + 190, 'Could you price the smaller tankless unit too?'),
      createText(MINUTES_PER_DAY + 170, 'A revised quote is coming.', grace),
    ],
  });
  addConversation(seed, {
    line: main,
    customer: customers.nora,
    texts: [{ ...createText(2 * MINUTES_PER_DAY, ''), media: [sink, valve] }],
  });
  addConversation(seed, {
    line: service,
    customer: customers.elena,
    texts: [
      createText(3 * MINUTES_PER_DAY + 20, 'Everything is draining again. Thank you!'),
      createText(3 * MINUTES_PER_DAY, 'Glad to hear it, Elena.', luis),
    ],
  });
}

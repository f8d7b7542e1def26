import { getSampleCardId, getSampleVisitId } from '@/dev/seed/sampleCompany';
import { getDay } from '@/domain/time';
import type { TestApp } from './launchApp';
import {
  connectBluetooth,
  connectCall,
  longPressText,
  receiveCall,
  reportLayout,
  switchToCellular,
  typeText,
  type Step,
} from './steps';

interface ScreenCase {
  getParams?: (app: TestApp) => object;
  expectedText: string | RegExp;
  /** The screen's segments and sheets: the steps that open each one, and a text that it shows. */
  views?: Record<string, [steps: Step[], expectedText: string | RegExp]>;
}

const getCardParams = ({ customers }) => ({ cardId: getSampleCardId(customers.dana) });
const getCustomerParams = ({ customers }) => ({ customerId: customers.dana.id });
const getVisitParams = ({ customers }) => ({ visitId: getSampleVisitId(customers.owen) });
const getLineParams = ({ lines }) => ({ lineId: lines.main.id });
const getChatParams = ({ backend }) => ({ chatId: backend.list('team_chats')[0].id });
const getTodoParams = ({ backend }) => ({ todoId: backend.list('todos')[0].id });

export const TAB_CASES: Record<string, ScreenCase> = {
  Home: {
    expectedText: 'Missed calls to return',
    views: {
      'the create sheet': [['Create'], 'New visit'],
      'the on-my-way sheet': [['On my way'], 'Tell Dana you’re on the way'],
    },
  },
  Inbox: {
    expectedText: 'Still no heat here.',
    views: {
      'the line filter': [[/^Line: /], 'Show texts and calls for'],
      'a conversation’s menu': [[longPressText('Still no heat here.')], 'Mark as read'],
      calls: [[/^Calls/], '0:00 / 0:24'],
      'a call’s note sheet': [[/^Calls/, 'More options', /Add a note/], 'Call note'],
      'team chats': [[/^Team chats/], 'Service crew'],
    },
  },
  Schedule: {
    expectedText: '612 Wrenfield St',
    views: {
      'the calendar': [['Calendar'], /Whole-house repipe/],
      'the team’s routes': [[/^Showing: /, 'Whole team'], '905 Bluestem Ct'],
    },
  },
  Board: {
    expectedText: 'Leaking outdoor faucet',
    views: {
      'the board picker': [[/^Sales/], 'Choose a board'],
      'the move sheet': [['Move Leaking outdoor faucet to…'], 'Move to…'],
      'a search': [['Search cards', typeText('Search cards', 'xyz')], 'No matches in this stage'],
    },
  },
  Tasks: {
    expectedText: 'Send revised quote',
    views: {
      'to-dos': [['To-dos'], 'Given to teammates'],
      visits: [['Visits'], 'Visit with Harold Nguyen'],
      reviews: [['Reviews'], 'Handle 2-star review'],
    },
  },
};

export const STACK_CASES: Record<string, ScreenCase> = {
  Leads: { expectedText: 'Gas line for new range' },
  Card: {
    getParams: getCardParams,
    expectedText: 'Yes. Grace can file it tomorrow.',
    views: {
      'to-dos': [[/^To-dos/], 'File the city permit'],
      files: [[/^Files/], 'Water heater quote.pdf'],
      'a file’s menu': [[/^Files/, 'Options for Water heater quote.pdf'], 'Share'],
      history: [['History'], 'Visit booked'],
      'its menu': [['More options'], 'Delete card'],
      'a note’s menu': [[longPressText('Yes. Grace can file it tomorrow.')], 'Note from Dev'],
      'mention suggestions': [[typeText('Add a note', '@Lu')], 'Luis Ortega'],
    },
  },
  EditCard: { getParams: getCardParams, expectedText: 'Dana Whitfield' },
  NewLead: { expectedText: 'Save lead' },
  NewNote: { expectedText: 'Whole-house repipe' },
  DialPad: {
    getParams: ({ customers }) => ({ number: customers.dana.phone }),
    expectedText: 'Dana Whitfield',
  },
  CallReadiness: { expectedText: 'This phone is ready for calls' },
  TeamChat: {
    getParams: getChatParams,
    expectedText: 'I can bring it over by 11.',
    views: {
      'a message’s menu': [[longPressText('I can bring it over by 11.')], 'Copy text'],
      'the card picker': [[/^Attach/, /Share a card/], 'Whole-house repipe'],
    },
  },
  ChatDetails: {
    getParams: getChatParams,
    expectedText: 'Luis Ortega',
    views: {
      'the rename sheet': [['Rename'], 'Rename group'],
      'the add-members sheet': [['Add members'], 'The whole team is already here'],
    },
  },
  NewChat: { expectedText: 'Grace Kim' },
  Customers: { expectedText: 'Dana Whitfield' },
  Customer: {
    getParams: getCustomerParams,
    expectedText: 'Timeline',
    views: { 'its menu': [['More options'], 'Merge a duplicate'] },
  },
  EditCustomer: {
    getParams: getCustomerParams,
    expectedText: 'Save customer',
    views: { 'address suggestions': [[typeText('Address', '100 Con')], '100 Congress Ave'] },
  },
  MergeCustomers: {
    getParams: (app) => ({ ...getCustomerParams(app), duplicateId: app.customers.tom.id }),
    expectedText: 'After the merge',
  },
  ImportCustomers: {
    expectedText: 'Bring your customers with you',
    views: { 'a file’s preview': [['Choose a CSV file'], 'Ready to import'] },
  },
  ExportData: { expectedText: 'Visits' },
  Conversation: {
    getParams: ({ lines, customers }) => ({
      lineId: lines.service.id,
      number: customers.dana.phone,
    }),
    expectedText: 'Is it gas or electric?',
    views: {
      'its menu': [['More options'], 'New lead'],
      'the attach sheet': [[/^Attach/], 'Take a photo'],
      'saved replies': [['Saved replies'], 'Running late'],
      'the line picker': [['From Service'], 'Send from'],
      'a failed text’s menu': [[longPressText('Is it gas or electric?')], 'Edit and send again'],
    },
  },
  NewText: { expectedText: 'Dana Whitfield' },
  MediaViewer: {
    getParams: ({ backend }) => ({
      initialIndex: 0,
      items: backend
        .list('files')
        .slice(0, 3)
        .map((media) => ({ media, parent: { collection: 'files', id: media.id } })),
    }),
    expectedText: 'Water heater.jpg',
    views: {
      'a video': [[reportLayout, 'Show Dripping valve.mp4'], '3 of 3'],
      'a photo': [[reportLayout], '1 of 3'],
    },
  },
  Notifications: { expectedText: /I can bring it over by 11/ },
  Outbox: { expectedText: 'Waiting to send' },
  Reviews: {
    expectedText: /came 50 minutes late/,
    views: { 'handled reviews': [[/^Handled/], 'Yolanda Pierce'] },
  },
  Visit: {
    getParams: getVisitParams,
    expectedText: 'Use the side gate. Friendly dog.',
    views: {
      'the outcome sheet': [['Record outcome', 'Follow up'], 'Add a to-do to follow up'],
      'the cancel sheet': [['Cancel visit'], 'Why is it cancelled?'],
      'the assignee sheet': [[/Assigned to you/], 'Who’s going?'],
      'a confirmation': [['More options', /Delete visit/], 'Delete this visit?'],
    },
  },
  NewVisit: {
    expectedText: 'Suggested times',
    views: {
      'the customer picker': [['Customer'], 'Dana Whitfield'],
      'the new-customer sheet': [['Customer', /New customer/], 'Add customer'],
    },
  },
  EditVisit: { getParams: getVisitParams, expectedText: 'Edit visit' },
  Reschedule: { getParams: getVisitParams, expectedText: /^Now booked/ },
  MoveVisits: {
    getParams: ({ nowMs, organisation }) => ({
      day: getDay(nowMs, organisation.timezone),
      assigneeId: null,
    }),
    expectedText: 'Owen Castillo',
  },
  Search: {
    expectedText: 'Find anything, even offline',
    views: { results: [[typeText('Search everything', 'heater')], 'Water heater replacement'] },
  },
  NewTodo: {
    expectedText: 'What needs doing?',
    views: { 'the assignee sheet': [[/^Assigned to/], 'Who should do it?'] },
  },
  Todo: { getParams: getTodoParams, expectedText: 'Send revised quote' },
  EditTodo: {
    getParams: (app) => ({ ...getTodoParams(app), initialValues: app.backend.list('todos')[0] }),
    expectedText: 'Tom Akers',
  },
  Profile: {
    expectedText: 'Everything has been sent',
    views: { 'the appearance sheet': [[/Appearance/], 'Dark'] },
  },
  SavedReplies: {
    expectedText: 'Running late',
    views: { 'the edit sheet': [[/Running late/], 'Edit saved reply'] },
  },
  AdminSettings: {
    expectedText: 'Phone lines',
    views: { 'the new-board sheet': [['New board'], 'Used for'] },
  },
  LineSettings: {
    getParams: getLineParams,
    expectedText: 'Voicemail greeting',
    views: { 'the members sheet': [[/Members/], 'Dev Patel'] },
  },
  LineHours: {
    getParams: getLineParams,
    expectedText: 'Always open',
    views: { weekdays: [['Always open'], 'Mon'] },
  },
  Team: { expectedText: 'Grace Kim' },
  Member: {
    getParams: ({ users }) => ({ userId: users.luis.id }),
    expectedText: 'Sign out everywhere',
    views: { 'the deactivation sheet': [[/Deactivate/], 'Give their open work to'] },
  },
  InviteMember: { expectedText: 'Send invitation' },
  BoardSettings: {
    getParams: ({ sales }) => ({ boardId: sales.board.id }),
    expectedText: 'Visit booked',
  },
  QuoteForm: { expectedText: 'Copy link' },
};

/** The call screen opens by itself, over whichever screen is in use. */
export const CALL_VIEWS: ScreenCase['views'] = {
  'an incoming call': [[receiveCall], 'Next visit'],
  'the text-back sheet': [[receiveCall, 'Text back'], 'Write your own'],
  'a connected call': [[connectCall], 'Hang up'],
  'the keypad': [[connectCall, 'Keypad'], 'WXYZ'],
  'the audio route sheet': [[connectCall, connectBluetooth, 'Phone'], 'Play this call through'],
  'a reconnecting call': [[connectCall, switchToCellular], 'Reconnecting…'],
  'the transfer sheet': [[connectCall, 'Transfer'], 'Luis Ortega'],
  'an ended call': [[connectCall, 'Hang up'], 'What’s next?'],
};

export const SIGN_IN_VIEWS: ScreenCase['views'] = {
  'the email form': [[], 'Work email'],
  'the code form': [
    [typeText('Work email', 'maya@juniper.example'), 'Email me a code'],
    'Check your email',
  ],
};

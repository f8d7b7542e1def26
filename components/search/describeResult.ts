import { CommonActions } from '@react-navigation/native';
import type { IconName } from '@/components/common/Icon';
import type { RootRoutes } from '@/components/navigation/routes';
import type { Tone } from '@/constants/tones';
import { getCustomerDetails } from '@/domain/customers/customerDetails';
import type { Customer } from '@/domain/documents';
import { hasMatch, type SearchTerm } from '@/domain/searchMatches';
import type { Formatters } from '@/i18n/formatters';
import { joinDetails } from '@/i18n/joinDetails';
import type { SearchResult } from '@/services/search/search.queries';

export interface ResultDescription {
  title: string;
  context?: string;
  /** The text in which the match is, if that is not the title. */
  body?: string;
  time?: string;
  /** Without one, the row shows an avatar for `title`. */
  icon?: IconName;
  tone?: Tone;
  openAction: CommonActions.Action;
}

export function describeResult(
  result: SearchResult,
  terms: SearchTerm[],
  formatters: Formatters,
): ResultDescription {
  const { formatCustomerName, formatDayAndTime, formatListTime, formatPhone } = formatters;
  const joinMatches = (...values: (string | null)[]): string =>
    joinDetails(...values.filter((value) => value && hasMatch(value, terms)));

  switch (result.group) {
    case 'customers':
      return {
        title: formatCustomerName(result.customer),
        body: describeCustomerMatch(result.customer, terms, formatters),
        openAction: createOpenAction('Customer', { customerId: result.id }),
      };
    case 'texts': {
      const {
        customer,
        message,
        conversation: { line_id, number },
      } = result;
      return {
        title: customer ? formatCustomerName(customer) : formatPhone(number),
        body: message.body,
        time: formatListTime(message.created_at),
        icon: 'chatbubble',
        tone: 'accent',
        openAction: createOpenAction('Conversation', {
          lineId: line_id,
          number,
          messageId: message.id,
        }),
      };
    }
    case 'cards': {
      const { card } = result;
      return {
        title: card.title,
        context: joinDetails(card.customer && formatCustomerName(card.customer), card.stage.name),
        body: joinMatches(card.description),
        icon: 'board',
        tone: 'info',
        openAction: createOpenAction('Card', { cardId: card.id, shouldShowDescription: true }),
      };
    }
    case 'notes':
      return {
        title: result.card.title,
        body: result.note.body,
        time: formatListTime(result.note.created_at),
        icon: 'document-text',
        tone: 'warning',
        openAction: createOpenAction('Card', {
          cardId: result.card.id,
          tab: 'notes',
          noteId: result.id,
        }),
      };
    case 'visits': {
      const { customer, visit } = result;
      const customerName = customer ? formatCustomerName(customer) : '';
      return {
        title: visit.title || customerName,
        context: joinDetails(visit.title && customerName, formatDayAndTime(visit.start)),
        body: joinMatches(visit.outcome_note, visit.cancel_reason, visit.address),
        icon: 'calendar',
        tone: 'info',
        openAction: createOpenAction('Visit', { visitId: visit.id }),
      };
    }
  }
}

/** Returns the details that match, or the first number and address if only the name does. */
function describeCustomerMatch(
  customer: Customer,
  terms: SearchTerm[],
  { formatPhone }: Formatters,
): string {
  const { phones, sites, email, aliases } = getCustomerDetails(customer);
  const isMatch = (value: string): boolean => hasMatch(value, terms);
  const matches = [
    ...phones.filter(isMatch).map(formatPhone),
    ...sites.map((site) => site.address).filter(isMatch),
    ...(isMatch(customer.name) ? [] : [email ?? '', ...aliases].filter(isMatch)),
  ];
  return (
    joinDetails(...matches) ||
    joinDetails(customer.phone && formatPhone(customer.phone), customer.address)
  );
}

function createOpenAction<Name extends keyof RootRoutes>(
  name: Name,
  params: RootRoutes[Name],
): CommonActions.Action {
  return CommonActions.navigate(name, params);
}

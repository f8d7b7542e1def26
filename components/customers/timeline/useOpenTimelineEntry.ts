import { useNavigation } from '@react-navigation/native';
import type { TimelineEntry } from '@/services/customers/timelineEntries';

export function useOpenTimelineEntry(): (entry: TimelineEntry) => void {
  const navigation = useNavigation();
  return (entry) => {
    switch (entry.kind) {
      case 'message': {
        const { message, number } = entry;
        navigation.navigate('Conversation', {
          lineId: message.line_id,
          number,
          messageId: message.id,
        });
        break;
      }
      case 'call': {
        // A conversation shows the number's calls too, with their voicemail.
        const { line_id: lineId, number } = entry.call;
        if (number) navigation.navigate('Conversation', { lineId, number });
        break;
      }
      case 'visit_booked':
      case 'visit_closed':
        navigation.navigate('Visit', { visitId: entry.visit.id });
        break;
      case 'card':
        navigation.navigate('Card', { cardId: entry.card.id });
        break;
      case 'note':
        navigation.navigate('Card', { cardId: entry.note.card_id, noteId: entry.note.id });
        break;
      case 'review':
        navigation.navigate('Reviews', { reviewId: entry.review.id });
    }
  };
}

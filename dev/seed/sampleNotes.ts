import type { Customer, Note, User } from '@/domain/documents';
import { extractMentionIds } from '@/domain/mentions';
import { MINUTE_MS } from '@/domain/time';
import { getSampleCardId, type SampleCompany } from './sampleCompany';

export function addSampleNotes({ seed, customers, users, nowMs }: SampleCompany): void {
  const { dana, owen, tom } = customers;
  const { maya, grace, luis, dev } = users;

  function addNote(
    customer: Customer,
    author: User,
    ageInMinutes: number,
    body: string,
    parent?: Note,
  ): Note {
    return seed.add('notes', {
      card_id: getSampleCardId(customer),
      owner_id: author.id,
      author_id: author.id,
      body,
      mentions: extractMentionIds(body, Object.values(users)),
      parent_id: parent?.id,
      created_at: nowMs - ageInMinutes * MINUTE_MS,
    });
  }

  addNote(dana, grace, 29, '@Maya the tank is 14 years old. Can you measure the closet?');
  const question = addNote(dana, maya, 26, 'Will do. @Dev do we need a permit?');
  addNote(dana, dev, 17, 'Yes. Grace can file it tomorrow.', question);
  addNote(owen, luis, 11, '@Maya copper or PEX for this one?');
  addNote(tom, grace, 1500, 'Tom asked for a second price without the recirculation pump.');
}

import type { ListSection } from '@/components/common/lists/flattenSections';
import type { Customer } from '@/domain/documents';
import { normalizeSearchText } from '@/domain/search';
import { i18n } from '@/i18n/i18n';

/** `customers` must be in name order. */
export function groupByInitial(customers: Customer[]): ListSection<Customer>[] {
  const sections: { key: string; title: string; items: Customer[] }[] = [];
  for (const customer of customers) {
    const title = getSectionTitle(customer);
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.items.push(customer);
    else sections.push({ key: String(sections.length), title, items: [customer] });
  }
  return sections;
}

function getSectionTitle({ name }: Customer): string {
  if (name === '') return i18n.t('customers:list.unnamed');
  return /^\p{L}/u.exec(normalizeSearchText(name))?.[0].toUpperCase() ?? '#';
}

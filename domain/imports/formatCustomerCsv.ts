import type { CustomerDetails } from '@/domain/customers/customerDetails';
import { formatPhoneNumber } from '@/domain/phone';
import { formatCsv } from './csvCells';

/** `parseCustomerCsv` reads the result back unchanged, so the headers are never translated. */
export function formatCustomerCsv(
  customers: (CustomerDetails & { id: string })[],
  region: string,
): string {
  const siteCount = customers.reduce((count, { sites }) => Math.max(count, sites.length), 1);
  const siteIndexes = Array.from({ length: siteCount }, (_, index) => index);
  const siteHeaders = siteIndexes.flatMap((index) =>
    index === 0
      ? ['Address', 'Site notes']
      : [`Other address ${index}`, `Other address ${index} site notes`],
  );
  const rows = customers.map(({ id, name, phones, email, sites, aliases }) => {
    const [phone = '', ...otherPhones] = phones.map((number) => formatPhoneNumber(number, region));
    const siteCells = siteIndexes.flatMap((index) => [
      sites[index]?.address ?? '',
      sites[index]?.site_notes ?? '',
    ]);
    return [name, phone, otherPhones.join(', '), email, ...siteCells, aliases.join('\n'), id];
  });
  return formatCsv([
    [
      'Name',
      'Phone',
      'Other phones',
      'Email',
      ...siteHeaders,
      'Other names and emails',
      'Porchline ID',
    ],
    ...rows,
  ]);
}

import type { Phone } from './Phone';

export async function chooseCsvFile(phone: Phone, text: string, name = 'customers.csv') {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose a CSV file'),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

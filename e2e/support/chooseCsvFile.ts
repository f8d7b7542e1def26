import type { Phone } from './Phone';
import { pickFiles } from './media';

export async function chooseCsvFile(phone: Phone, text: string, name = 'customers.csv') {
  await pickFiles(phone, 'Choose a CSV file', [
    { name, mimeType: 'text/csv', buffer: Buffer.from(text) },
  ]);
}

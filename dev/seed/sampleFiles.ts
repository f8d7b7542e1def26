import type { Media } from '@/domain/collections/media';
import type { User } from '@/domain/documents';
import { MINUTE_MS } from '@/domain/time';
import type { FileTarget } from '@/services/files/files.queries';
import { createTextPdf } from './createTextPdf';
import { getSampleCardId, getSampleVisitId, type SampleCompany } from './sampleCompany';
import { uploadSampleFile, uploadSamplePhoto, uploadSampleVideo } from './sampleMedia';

const QUOTE_LINES = [
  'Juniper Plumbing & Heating',
  'Quote for Dana Whitfield',
  '',
  '50-gallon gas water heater: $1,690',
  'Expansion tank and shut-off valve: $310',
  'Installation and haul-away: $850',
  '',
  'Total: $2,850',
];
const PARTS_CSV = 'Part,Quantity\n50-gallon gas water heater,1\nExpansion tank,1\nBall valve,2\n';

export async function addSampleFiles(sample: SampleCompany): Promise<void> {
  const { dana, owen, priya } = sample.customers;
  const { maya, grace, luis } = sample.users;

  function addFile(target: FileTarget, owner: User, ageMin: number, media: Media): void {
    const createdAtMs = sample.nowMs - ageMin * MINUTE_MS;
    sample.seed.add('files', { ...media, ...target, owner_id: owner.id, created_at: createdAtMs });
  }

  const quote = {
    name: 'Water heater quote.pdf',
    mime: 'application/pdf',
    bytes: createTextPdf(QUOTE_LINES),
  };
  const partsList = { name: 'Parts list.csv', mime: 'text/csv', bytes: Buffer.from(PARTS_CSV) };
  const danaCard = { card_id: getSampleCardId(dana) };
  addFile(danaCard, maya, 20, await uploadSamplePhoto(sample, 'waterHeater'));
  addFile(danaCard, grace, 22, await uploadSamplePhoto(sample, 'leak'));
  addFile(danaCard, grace, 23, await uploadSampleVideo(sample));
  addFile(danaCard, maya, 15, await uploadSampleFile(sample, quote));
  addFile(danaCard, luis, 45, await uploadSampleFile(sample, partsList));
  addFile(
    { card_id: getSampleCardId(priya) },
    luis,
    90,
    await uploadSamplePhoto(sample, 'furnace'),
  );
  addFile({ visit_id: getSampleVisitId(owen) }, maya, 50, await uploadSamplePhoto(sample, 'sink'));
}

import type { Settings } from '@/functions/src/settings';
import type { Company } from './company';
import { addSampleCalls } from './sampleCalls';
import { addSampleCards } from './sampleCards';
import { addSampleChats } from './sampleChats';
import type { SampleCompany } from './sampleCompany';
import { addSampleCustomers } from './sampleCustomers';
import { addSampleFiles } from './sampleFiles';
import { addSampleNotifications } from './sampleNotifications';
import { addSampleReviews } from './sampleReviews';
import { addSampleTexts } from './sampleTexts';
import { addSampleTodos } from './sampleTodos';
import { addSampleVisits } from './sampleVisits';

const SAMPLE_BUILDERS: ((sample: SampleCompany) => Promise<void> | void)[] = [
  addSampleTexts,
  addSampleCalls,
  addSampleCards,
  addSampleVisits,
  addSampleTodos,
  addSampleFiles,
  addSampleChats,
  addSampleReviews,
  addSampleNotifications,
];

/** Adds a working day's customers, texts, calls, visits, cards and chats to `company`. */
export async function addSampleData(company: Company, settings: Settings): Promise<SampleCompany> {
  const sample = {
    ...company,
    customers: addSampleCustomers(company.seed),
    nowMs: Date.now(),
    settings,
  };
  for (const addSamples of SAMPLE_BUILDERS) await addSamples(sample);
  return sample;
}

import type { Customer } from '@/domain/documents';
import type { SeedData } from './SeedData';
import { addCustomer } from './company';

/** Invented people at invented addresses in Austin, Texas. */
export const SAMPLE_CUSTOMERS = {
  dana: {
    name: 'Dana Whitfield',
    phone: '+15125550142',
    email: 'dana.whitfield@example.com',
    address: '2214 Larkmoor Ln, Austin, TX',
    lat: 30.2561,
    lng: -97.7632,
    site_notes: 'Gate code 4471. Dog in the back yard.',
  },
  marcus: {
    name: 'Marcus Bell',
    phone: '+15125550167',
    address: '3305 Cedar Lark Ave, Austin, TX',
    lat: 30.2489,
    lng: -97.7051,
  },
  priya: {
    name: 'Priya Raman',
    phone: '+15125550119',
    address: '1809 Pecan Mill Ave, Austin, TX',
    lat: 30.2902,
    lng: -97.6998,
  },
  harold: {
    name: 'Harold Nguyen',
    phone: '+15125550128',
    address: '4107 Redbud Hollow, Austin, TX',
    lat: 30.2368,
    lng: -97.8041,
  },
  owen: {
    name: 'Owen Castillo',
    phone: '+15125550153',
    address: '612 Wrenfield St, Austin, TX',
    lat: 30.2583,
    lng: -97.6902,
    site_notes: 'Use the side gate. Friendly dog.',
  },
  tom: {
    name: 'Tom Akers',
    phone: '+15125550175',
    address: '905 Bluestem Ct, Austin, TX',
    lat: 30.3121,
    lng: -97.7415,
  },
  nora: {
    name: 'Nora Lindqvist',
    phone: '+15125550186',
    address: '77 Quarry Bend, Austin, TX',
    lat: 30.2955,
    lng: -97.7702,
  },
  elena: {
    name: 'Elena Brooks',
    phone: '+15125550134',
    address: '1520 Sycamore Row, Austin, TX',
    lat: 30.2247,
    lng: -97.7588,
  },
  wes: {
    name: 'Wes Calloway',
    phone: '+15125550191',
    address: '48 Mockingbird Pass, Austin, TX',
    lat: 30.3304,
    lng: -97.7223,
  },
  imani: {
    name: 'Imani Foster',
    phone: '+15125550108',
    address: '2630 Live Oak Terrace, Austin, TX',
    lat: 30.2733,
    lng: -97.7267,
  },
};

export type SampleCustomers = Record<
  keyof typeof SAMPLE_CUSTOMERS,
  Customer & { phone: string; address: string }
>;

export function addSampleCustomers(seed: SeedData): SampleCustomers {
  const entries = Object.entries(SAMPLE_CUSTOMERS).map(([key, fields]) => [
    key,
    addCustomer(seed, { ...fields, id: `${seed.orgId}-${key}` }),
  ]);
  return Object.fromEntries(entries) as SampleCustomers;
}

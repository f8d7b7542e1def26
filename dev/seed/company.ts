import { randomBytes } from 'node:crypto';
import { DEFAULT_BOARDS } from '@/domain/admin/defaultBoards';
import { getPhoneContactId } from '@/domain/collections/customers';
import { getLineAssignmentId } from '@/domain/collections/lines';
import type { Board, Customer, Organisation, PhoneLine, Stage, User } from '@/domain/documents';
import { SeedData, type SeedFields } from './SeedData';

export interface CompanyOptions {
  /** The organisation's id, and the domain of its members' addresses: `maya@<slug>.example`. */
  slug: string;
  timezone: string;
  mainNumber: string;
  serviceNumber: string;
}

export interface SeededBoard {
  board: Board;
  stages: Stage[];
}

/** A company with a team, two lines and the default boards. Its documents can be edited until they are written. */
export interface Company {
  seed: SeedData;
  organisation: Organisation;
  /** Maya (admin) and Grace have both lines; Luis and Dev have only Service. */
  users: Record<'maya' | 'grace' | 'luis' | 'dev', User>;
  lines: Record<'main' | 'service', PhoneLine>;
  sales: SeededBoard;
  onboarding: SeededBoard;
}

export function buildCompany({
  slug,
  timezone,
  mainNumber,
  serviceNumber,
}: CompanyOptions): Company {
  const seed = new SeedData(slug);
  const organisation = seed.add('organisations', {
    id: slug,
    name: 'Juniper Plumbing & Heating',
    timezone,
    country: 'US',
    currency: 'USD',
  });
  // User ids are random, so a phone never mixes in the database of an earlier emulator run.
  const addUser = (login: string, name: string, role: User['role']): User =>
    seed.add('users', { name, email: `${login}@${slug}.example`, role });
  const users = {
    maya: addUser('maya', 'Maya Torres', 'admin'),
    grace: addUser('grace', 'Grace Kim', 'member'),
    luis: addUser('luis', 'Luis Ortega', 'member'),
    dev: addUser('dev', 'Dev Patel', 'member'),
  };
  const lines = {
    main: addLine(seed, { label: 'Main', number: mainNumber }, [users.maya, users.grace]),
    service: addLine(seed, { label: 'Service', number: serviceNumber }, Object.values(users)),
  };
  return {
    seed,
    organisation,
    users,
    lines,
    sales: addBoard(seed, 'sales'),
    onboarding: addBoard(seed, 'onboarding'),
  };
}

/** Builds a company whose ids, addresses and numbers are random, so tests can share an emulator. */
export function buildTestCompany(timezone = 'America/New_York'): Company {
  const slug = `test-${randomBytes(6).toString('hex')}`;
  return buildCompany({
    slug,
    timezone,
    mainNumber: createRandomNumber(),
    serviceNumber: createRandomNumber(),
  });
}

export function createRandomNumber(): string {
  return `+1512${2_000_000 + (randomBytes(4).readUInt32BE() % 8_000_000)}`;
}

export function addLine(
  seed: SeedData,
  fields: SeedFields<'phone_lines'>,
  members: User[],
): PhoneLine {
  const line = seed.add('phone_lines', {
    id: `${seed.orgId}-${fields.label.toLowerCase()}`,
    ...fields,
  });
  for (const member of members) {
    seed.add('line_assignments', {
      id: getLineAssignmentId(line.id, member.id),
      line_id: line.id,
      user_id: member.id,
    });
  }
  return line;
}

export function addBoard(seed: SeedData, kind: Board['kind']): SeededBoard {
  const { stages, ...fields } = DEFAULT_BOARDS[kind];
  const board = seed.add('boards', { ...fields, id: `${seed.orgId}-${kind}` });
  return {
    board,
    stages: stages.map((stage, position) =>
      seed.add('stages', { ...stage, id: `${board.id}-${position}`, board_id: board.id, position }),
    ),
  };
}

/** Adds a customer, and the contact document of each of their numbers. */
export function addCustomer(seed: SeedData, fields: SeedFields<'customers'>): Customer {
  const customer = seed.add('customers', fields);
  for (const number of [customer.phone, ...customer.additional_phones]) {
    if (!number) continue;
    seed.add('phone_contacts', {
      id: getPhoneContactId(seed.orgId, number),
      number,
      customer_id: customer.id,
      updated_at: customer.updated_at,
    });
  }
  return customer;
}

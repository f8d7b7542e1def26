import { XMLParser } from 'fast-xml-parser';
import { postWebhook } from '@/dev/standIns/carrier/postWebhook';
import type { Settings } from '@/functions/src/settings';
import type { Leg } from './Leg';

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
});

export interface Verb {
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: Verb[];
}

type XmlNode = Record<string, unknown>;

/** Returns the children of `<Response>`. Throws if `xml` is not well formed. */
export function parseVerbs(xml: string): Verb[] {
  const [response] = (parser.parse(xml, true) as XmlNode[]).map(convertNode);
  return response?.children ?? [];
}

/** Posts a signed webhook about `leg`, and returns the verbs of the response. */
export async function fetchVerbs(
  settings: Settings,
  url: string,
  leg: Leg,
  fields: Record<string, string> = {},
): Promise<Verb[]> {
  const response = await postWebhook(settings, url, { ...leg.getWebhookFields(), ...fields });
  if (!response.ok) throw new Error(`The voice webhook ${url} responded with ${response.status}`);
  return parseVerbs(await response.text());
}

function convertNode(node: XmlNode): Verb {
  const name = Object.keys(node).find((key) => key !== ATTRIBUTES_KEY) ?? '';
  const content = node[name] as XmlNode[];
  return {
    name,
    attributes: (node[ATTRIBUTES_KEY] ?? {}) as Verb['attributes'],
    text: content.map((child) => child[TEXT_KEY] ?? '').join(''),
    children: content.filter((child) => !(TEXT_KEY in child)).map(convertNode),
  };
}

import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { usePolledJson } from '@/dev/standIns/pages/usePolledJson';
import { normalizePhoneNumber } from '@/domain/phone';
import { TextBubble } from './TextBubble';
import { SEND_FAULTS, type CarrierRecord, type SendFault } from './carrierRecords';

const API_PATH = '/carrier/customer';
const LINE_LABELS = {
  '+15125550100': 'Juniper Main',
  '+15125550110': 'Juniper Service (AI on)',
  '+13035550100': 'Alder Main',
};

function postJson(path: string, data: object): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(`${API_PATH}${path}`, { method: 'POST', headers, body: JSON.stringify(data) });
}

async function encodeFile(file: File): Promise<{ contentType: string; base64: string }> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return { contentType: file.type || 'application/octet-stream', base64 };
}

function CustomerTextsPage(): ReactElement {
  const [typedNumber, setTypedNumber] = useState('(512) 555-0199');
  const [line, setLine] = useState('+15125550100');
  const [body, setBody] = useState('');
  const [files, setFiles] = useState<File[]>([]);
  const [errorText, setErrorText] = useState('');
  const number = normalizePhoneNumber(typedNumber, 'US') ?? typedNumber.trim();
  const query = new URLSearchParams({ line });
  const faults = usePolledJson<SendFault[]>(`${API_PATH}/faults?${query}`) ?? [];
  const records = (usePolledJson<CarrierRecord[]>(`${API_PATH}/texts?${query}`) ?? [])
    .filter(({ from, to }) => from === number || to === number)
    .reverse();

  async function sendText(): Promise<void> {
    const media = await Promise.all(files.map(encodeFile));
    const response = await postJson('/texts', { from: number, to: line, body, media });
    setErrorText(response.ok ? '' : `The webhook returned HTTP ${response.status}.`);
    setFiles([]);
    if (response.ok) setBody('');
  }

  return (
    <main style={{ display: 'flex', flexDirection: 'column', height: 'calc(100vh - 40px)' }}>
      <h1>Customer’s texts</h1>
      <div style={{ display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 10 }}>
        <label>
          Customer’s number
          <input value={typedNumber} onChange={({ target }) => setTypedNumber(target.value)} />
        </label>
        <label>
          Business line
          <select value={line} onChange={({ target }) => setLine(target.value)}>
            <Options labelsByValue={LINE_LABELS} />
          </select>
        </label>
      </div>
      <div style={{ display: 'flex', flex: 1, flexDirection: 'column-reverse', overflow: 'auto' }}>
        {records.length === 0 && <small style={{ margin: 'auto' }}>No texts yet.</small>}
        {records.map((record) => (
          <TextBubble key={record.sid} record={record} isFromCustomer={record.from === number} />
        ))}
      </div>
      <form action={sendText} style={{ display: 'grid', gap: 8, marginBottom: 12 }}>
        <div style={{ display: 'flex', gap: 8 }}>
          <input
            aria-label="Text"
            placeholder="Text the business"
            value={body}
            onChange={({ target }) => setBody(target.value)}
          />
          <button disabled={!number || (!body && files.length === 0)}>Send</button>
        </div>
        <input
          aria-label="Photos and files"
          type="file"
          multiple
          onChange={({ target }) => setFiles(Array.from(target.files ?? []))}
        />
        <small role="alert">{errorText}</small>
      </form>
      <label>
        Make this line’s next send fail
        <select
          value=""
          onChange={({ target }) => postJson('/faults', { line, fault: target.value })}
        >
          <Options labelsByValue={{ '': 'Choose a failure…', ...SEND_FAULTS }} />
        </select>
      </label>
      {faults.map((fault, index) => (
        <small key={index}>Next: {SEND_FAULTS[fault]}</small>
      ))}
    </main>
  );
}

function Options({ labelsByValue }: { labelsByValue: Record<string, string> }): ReactElement[] {
  return Object.entries(labelsByValue).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

createRoot(document.body).render(<CustomerTextsPage />);

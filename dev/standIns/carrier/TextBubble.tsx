import type { ReactElement } from 'react';
import type { CarrierRecord } from './carrierRecords';

const OWN_STYLE = { alignSelf: 'flex-end', background: '#ddf3e4' };

interface TextBubbleProps {
  record: CarrierRecord;
  isFromCustomer: boolean;
}

export function TextBubble({ record, isFromCustomer }: TextBubbleProps): ReactElement {
  return (
    <article style={{ maxWidth: '85%', alignSelf: 'flex-start', ...(isFromCustomer && OWN_STYLE) }}>
      {record.media_urls.map((carrierUrl) => {
        // The carrier's own media URLs need the account's credentials.
        const url = carrierUrl.replace(/\/2010-04-01\/.+\/Media\//, '/customer/media/');
        return (
          <a key={url} href={url} target="_blank" rel="noreferrer" style={{ display: 'block' }}>
            <img src={url} alt="Attachment" style={{ maxWidth: 160, borderRadius: 10 }} />
          </a>
        );
      })}
      {record.body.split(/(https?:\/\/\S+)/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <a key={index} href={part} target="_blank" rel="noreferrer">
            {part}
          </a>
        ),
      )}
      <small>
        {new Date(record.date_created).toLocaleTimeString()} · {record.status}
      </small>
    </article>
  );
}

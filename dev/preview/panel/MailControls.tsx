import { QueryClient, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactElement } from 'react';
import type { SentMail } from '../../mail/sentMail';
import './mailControls.css';
import { PanelSection } from './PanelControls';

const POLL_INTERVAL_MS = 2000;
const queryClient = new QueryClient();

async function fetchSentMails(): Promise<SentMail[]> {
  const response = await axios.get<SentMail[]>('/mail/messages');
  return response.data;
}

export function MailControls(): ReactElement {
  const { data: mails, isError } = useQuery(
    { queryKey: ['sentMails'], queryFn: fetchSentMails, refetchInterval: POLL_INTERVAL_MS },
    queryClient,
  );
  return (
    <PanelSection title="Sent mail">
      {isError && <p role="status">The mail sink does not answer.</p>}
      {mails?.length === 0 && <p>No mail yet. Forward a task to send one.</p>}
      <ul className="panel-list mail-list">
        {mails?.map(mail => (
          <li key={mail.id}>
            <details>
              <summary>
                {mail.subject}
                <small>
                  {mail.recipient} · {new Date(mail.receivedAt).toLocaleTimeString()}
                </small>
              </summary>
              <p>{mail.text}</p>
            </details>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}

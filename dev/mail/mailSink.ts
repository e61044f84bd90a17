import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../stack/ports';
import type { SentMail } from './sentMail';

const IP_ADDRESS_ALT_NAME_TYPE = 7;

interface MailSinkPorts {
  smtpPort: number;
  httpPort: number;
}

export interface MailSink {
  /** The settings that make the server send to this sink and trust its certificate. */
  serverEnvironment: Record<string, string>;
  stop(): Promise<void>;
}

interface Certificate {
  key: string;
  cert: string;
}

/** Accepts mail over SMTP with STARTTLS, keeps it in memory and lists it as JSON over HTTP. */
export async function startMailSink({ smtpPort, httpPort }: MailSinkPorts): Promise<MailSink> {
  const mails: SentMail[] = [];
  const certificate = await createCertificate();
  const smtpServer = createSmtpServer(certificate, mails);
  const httpServer = createServer((_request, response) => {
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(mails));
  });
  smtpServer.listen(smtpPort, LOOPBACK_HOST);
  httpServer.listen(httpPort, LOOPBACK_HOST);
  await Promise.all([once(smtpServer.server, 'listening'), once(httpServer, 'listening')]);

  const certificateDirectory = await mkdtemp(join(tmpdir(), 'tereno-mail-'));
  const certificatePath = join(certificateDirectory, 'certificate.pem');
  await writeFile(certificatePath, certificate.cert);

  return {
    serverEnvironment: {
      TERENO_SMTP_HOST: LOOPBACK_HOST,
      TERENO_SMTP_PORT: String(smtpPort),
      TERENO_SMTP_CA_FILE: certificatePath,
      TERENO_SMTP_SENDER: 'Tereno <tereno@example.test>',
    },
    async stop() {
      smtpServer.close();
      httpServer.close();
      await rm(certificateDirectory, { recursive: true });
    },
  };
}

async function createCertificate(): Promise<Certificate> {
  const { private: key, cert } = await generate([{ name: 'commonName', value: LOOPBACK_HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_ALT_NAME_TYPE, ip: LOOPBACK_HOST }] },
    ],
  });
  return { key, cert };
}

function createSmtpServer(certificate: Certificate, mails: SentMail[]): SMTPServer {
  const server = new SMTPServer({
    ...certificate,
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      storeMail(stream, mails).then(() => callback(), callback);
    },
  });
  // Without a listener, a connection reset by a stopped worker would end the process.
  return server.on('error', error => console.warn(`Mail sink: ${error.message}`));
}

async function storeMail(stream: Readable, mails: SentMail[]): Promise<void> {
  const { to = [], subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  mails.unshift({
    id: mails.length,
    recipient: to.map(({ address }) => address).join(', '),
    subject,
    text,
    receivedAt: new Date().toISOString(),
  });
}

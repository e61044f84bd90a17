import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import axios from 'axios';
import { setUpTestCompany } from '../support/testCompany';

const directory = mkdtempSync(path.join(tmpdir(), 'tereno-tls-'));
const keyPath = path.join(directory, 'key.pem');
const certificatePath = path.join(directory, 'certificate.pem');

beforeAll(() => {
  const options =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...options.split(' '), '-keyout', keyPath, '-out', certificatePath], {
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(directory, { recursive: true }));

const company = setUpTestCompany({
  environment: { TERENO_ALLOW_LOOPBACK_HTTP: 'false' },
  uvicornArguments: [`--ssl-keyfile=${keyPath}`, `--ssl-certfile=${certificatePath}`],
});

let trustingAgent: Agent;
let httpsUrl: string;

beforeAll(() => {
  trustingAgent = new Agent({ ca: readFileSync(certificatePath) });
  httpsUrl = company.server.url.replace('http:', 'https:');
  Object.assign(company.server.integration.defaults, {
    baseURL: `${httpsUrl}/integration`,
    httpsAgent: trustingAgent,
  });
});

/** `httpsAgent` stands for the phone's certificate store. */
function createReleaseClient(httpsAgent: Agent) {
  const httpAdapter = jest.fn(request =>
    axios.getAdapter('http')({ ...request, httpsAgent, proxy: false }),
  );
  const client = company.createClient({
    buildConfig: { appVersion: '1.0.0', defaultServerUrl: '', allowsLoopbackHttp: false },
    transport: { httpAdapter, openWebSocket: jest.fn() },
  });
  return { client, httpAdapter };
}

test('the app signs in and syncs over TLS', async () => {
  const agendaId = await company.createAgenda();
  await company.createRecord({ agendaId, title: 'Pump 7' });
  const { client } = createReleaseClient(trustingAgent);

  await client.signIn(httpsUrl, await company.createUser({ agendaIds: [agendaId] }));
  await client.sync();

  expect(await client.listTitles()).toEqual(['Pump 7']);
});

test('an untrusted certificate is refused', async () => {
  const { client } = createReleaseClient(new Agent());

  await expect(client.signIn(httpsUrl, await company.createUser())).rejects.toMatchObject({
    reason: 'unreachable',
    cause: { cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' } },
  });
});

test('an http address is refused before any request', async () => {
  const { client, httpAdapter } = createReleaseClient(trustingAgent);

  await expect(client.signIn(company.server.url, 'jana')).rejects.toMatchObject({
    reason: 'insecure_address',
  });

  expect(httpAdapter).not.toHaveBeenCalled();
});

import path from 'node:path';
import type { InlineConfig, ProxyOptions } from 'vite';
import { ROOT_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './ports';
import type { StackPorts, Stoppable } from './backend';

// Third-party libraries keep their browser code in `.web.js` files. The app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

function createProxyEntry(prefix: string, port: number): Record<string, ProxyOptions> {
  return {
    [`${prefix}/`]: {
      target: `http://${LOOPBACK_HOST}:${port}`,
      rewrite: urlPath => urlPath.slice(prefix.length),
      ws: true,
    },
  };
}

function createViteConfig(ports: StackPorts, isDevelopment: boolean): InlineConfig {
  const serverOptions = {
    host: LOOPBACK_HOST,
    port: ports.preview,
    strictPort: true,
    proxy: {
      ...createProxyEntry('/api', ports.api),
      ...createProxyEntry('/terminal', ports.terminal),
      ...createProxyEntry('/mail', ports.mailbox),
    },
  };
  return {
    configFile: false,
    root: path.join(ROOT_DIRECTORY, 'dev', 'preview'),
    logLevel: 'error',
    define: { global: 'globalThis', __DEV__: String(isDevelopment) },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions: EXTENSIONS } },
    },
    worker: { format: 'es' },
    server: serverOptions,
    preview: serverOptions,
  };
}

/** Serves the preview from source and reloads it on each edit. */
export async function startPreviewServer(ports: StackPorts): Promise<Stoppable> {
  const { createServer } = await import('vite');
  const server = await createServer(createViteConfig(ports, true));
  await server.listen();
  return { stop: () => server.close() };
}

/** Serves a production build of the preview, which loads and renders faster. */
export async function startBuiltPreviewServer(
  ports: StackPorts,
  outputDirectory: string,
): Promise<Stoppable> {
  const { build, preview } = await import('vite');
  const config: InlineConfig = {
    ...createViteConfig(ports, false),
    build: {
      outDir: outputDirectory,
      target: 'esnext',
      minify: false,
      reportCompressedSize: false,
    },
  };
  await build(config);
  // The proxy would log each connection that a closing page resets.
  const server = await preview({ ...config, logLevel: 'silent' });
  return { stop: () => server.close() };
}

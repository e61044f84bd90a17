export default {
  input: './server/openapi.json',
  // The generated client compiles only with the DOM library. Its call sites are still checked.
  output: { path: 'src/api/generated', header: ['// @ts-nocheck'] },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
  ],
};

import { serve } from './serve';

serve({ port: Number(process.env.PORT ?? 8787), dataDir: '.data' }).then(({ url }) =>
  console.log(`Ledger is at ${url}`),
);

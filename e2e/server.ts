import { serve } from '../scripts/serve';

// A free port, and a backend that keeps nothing.
serve({ port: 0 }).then(({ url }) => console.log(`Serving ${url}`));

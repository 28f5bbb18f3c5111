import cors from 'cors';
import express, { json } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { z } from 'zod';

const MAX_BODY_KB = 32;

const requestSchema = z.object({
  store: z.enum(['apple', 'google']),
  receipt: z.string().regex(/^[ -~]+$/, 'Invalid input: expected printable ASCII text'),
});

// Only these fields are logged, so that no receipt can be.
const serializers = {
  req: ({ method, raw }) => ({ method, path: raw.path, ip: raw.ip }),
  res: ({ statusCode }) => ({ statusCode }),
};

const fail = (response, status, error) => response.status(status).json({ error });

function handleError(error, request, response, _next) {
  if (error.type === 'entity.too.large') return fail(response, 413, `The body is over ${MAX_BODY_KB} KB`);
  // The body parser marks the client's own mistakes with `expose`.
  if (error.expose) return fail(response, error.status, 'The body must be a JSON object in UTF-8');
  response.err = error;
  fail(response, 503, 'The purchase could not be checked. Try again later');
}

export function createApp({ verify, settings, logger, allowedOrigins }) {
  const app = express();
  // With `false` rather than 0, the limiter warns when it finds itself behind an undeclared proxy.
  app.set('trust proxy', settings.TRUSTED_PROXIES || false);
  app.use(
    pinoHttp({ logger, serializers, customLogLevel: (_, response) => (response.err ? 'error' : 'info') }),
  );
  app.use(helmet());
  app.use(cors({ origin: allowedOrigins, methods: 'POST' }));
  app.use(
    rateLimit({
      windowMs: 60_000,
      limit: settings.RATE_LIMIT_PER_MINUTE,
      standardHeaders: true,
      legacyHeaders: false,
      message: { error: 'Too many requests. Try again in a minute' },
    }),
  );

  app.post('/entitlement/verify', json({ limit: `${MAX_BODY_KB}kb` }), async (request, response) => {
    const { data, error } = requestSchema.safeParse(request.body);
    if (error) {
      const problems = error.issues.map(({ path, message }) => `${path[0] ?? 'JSON body'}: ${message}`);
      return fail(response, 400, problems.join('; '));
    }
    response.json(await verify(data));
  });

  app.use((request, response) => fail(response, 404, 'The only endpoint is POST /entitlement/verify'));
  app.use(handleError);
  return app;
}

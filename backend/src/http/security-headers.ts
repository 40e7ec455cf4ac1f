import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { OutgoingHttpHeaders } from 'node:http';

export async function addSecurityHeaders(app: FastifyInstance, { secure }: { secure: boolean }) {
  await app.register(helmet, {
    global: false,
    hsts: secure,
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });

  // The plugin would work out the same headers anew for every request.
  let headers: OutgoingHttpHeaders | undefined;
  app.addHook('onRequest', (_request, reply, done) => {
    if (!headers) {
      void reply.helmet();
      headers = reply.raw.getHeaders();
    }
    reply.headers(headers);
    done();
  });
}

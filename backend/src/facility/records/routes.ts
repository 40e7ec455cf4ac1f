import { MAX_RECORDS_BYTES, recordsBody, recordsQuery, recordsReply } from '@rehab-sport/contract/schemas';
import type { FastifyRequest } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { checkRecords, parseBody } from './body';
import { outcomeOf } from './outcome';
import { writeRecords } from './write';

export function recordRoutes(api: Api, services: Services) {
  // In a scope of its own, which parses and checks the body its own way.
  api.register(async (scope: Api) => {
    scope.removeContentTypeParser('application/json');
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request: FastifyRequest, bytes: Buffer) =>
      parseBody(bytes),
    );
    scope.put(
      '/facility/records',
      {
        bodyLimit: MAX_RECORDS_BYTES,
        schema: { querystring: recordsQuery, body: recordsBody, response: { 200: recordsReply } },
        validatorCompiler: (part) =>
          part.httpPart === 'body' ? () => true : validatorCompiler({ ...part, schema: recordsQuery }),
      },
      async (request) => {
        const plan = await writeRecords(services, request, await checkRecords(request.body), request.query);
        return outcomeOf(plan, Boolean(request.query.dryRun));
      },
    );
  });
}

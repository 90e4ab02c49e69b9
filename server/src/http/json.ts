import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

export function speakJson(app: FastifyInstance) {
  app.setValidatorCompiler(validatorCompiler);
  // Parsing drops every field that the schema does not name, so no hash can ride along in an answer.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
  });

  // Many clients send this content type on every call, bodiless ones included.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body) void parseJson(request, body, done);
    else done(null, undefined);
  });
}

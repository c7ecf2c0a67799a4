import type { FastifyReply, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Passes a reply through its schema, which drops every field that it does not name. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  // Compiled on first use, so that start-up does not pay for every route.
  let compiledSchema: z.ZodType | undefined;
  return (reply) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(reply));
  };
};

/** Sends `json` as it is. The route's response schema then only documents the reply. */
export function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json').send(json);
}

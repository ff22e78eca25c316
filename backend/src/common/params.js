import { createParamDecorator, Param } from '@nestjs/common';
import { fields, LANGUAGES } from '@otobanko/shared';
import { invalidInput } from './refusal.js';

export const Id = (name = 'id') => Param(name, { schema: fields.id });

/** Nest runs no pipes on headers, so this checks them itself. */
export const CheckedHeaders = schema =>
  createParamDecorator((_, context) => {
    const { data, error } = schema.safeParse(
      context.switchToHttp().getRequest().headers,
    );
    if (error) throw invalidInput(error.issues);
    return data;
  })();

/** The language that the request asks for, or undefined if it names none of ours. */
export function languageOf(request) {
  const header = request.headers['accept-language'];
  if (!header || header === '*') return undefined;
  return request.acceptsLanguages(LANGUAGES) || undefined;
}

export const Language = createParamDecorator((_, context) =>
  languageOf(context.switchToHttp().getRequest()),
);

export const bearerOf = request =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

import { codeForm, emailForm, fields } from '@otobanko/shared';
import { z } from 'zod';

export const codeRequest = emailForm.extend({
  purpose: fields.oneOf(['sign_in', 'apply']),
});

export const codeAnswer = codeForm.extend({ challengeId: fields.id });

export const refreshRequest = z.strictObject({ refreshToken: fields.line });

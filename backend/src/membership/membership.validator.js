import {
  APPLICATION_FIELDS,
  BUSINESS_STATUSES,
  BUSINESS_TYPES,
  fields,
  MEMBERSHIP_MOVES,
  newApplicationForm,
  withReason,
} from '@otobanko/shared';
import { z } from 'zod';
import { codeAnswer } from '../auth/auth.validator.js';
import { listQuery } from '../database/paging.js';

export const newApplication = newApplicationForm.extend(codeAnswer.shape);

export const queueQuery = listQuery({
  status: fields.oneOf(BUSINESS_STATUSES),
  type: fields.oneOf(BUSINESS_TYPES),
  flagged: z.stringbool(),
  resubmitted: z.stringbool(),
  q: fields.query,
});

const reviewed = z.strictObject({ version: fields.version });

export const decision = withReason(
  reviewed.extend({
    action: fields.oneOf(Object.keys(MEMBERSHIP_MOVES)),
    fields: z
      .array(fields.oneOf(APPLICATION_FIELDS))
      .overwrite(named => [...new Set(named)])
      .optional(),
    subUserLimit: fields.subUserLimit.optional(),
  }),
  ({ action }) => MEMBERSHIP_MOVES[action].needsReason,
);

export const limitChange = reviewed.extend({
  subUserLimit: fields.subUserLimit,
});

export const emailChange = reviewed.extend({ email: fields.email });

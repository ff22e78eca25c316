import {
  fields,
  LINK_MOVES,
  LINK_STATUSES,
  withReason,
} from '@otobanko/shared';
import { z } from 'zod';
import { listQuery, SORT_KEYS } from '../database/paging.js';

export const directoryQuery = listQuery({ q: fields.query }, SORT_KEYS.text);

export const newLink = z.strictObject({ centreId: fields.id });

export const linksQuery = listQuery({ status: fields.oneOf(LINK_STATUSES) });

export const linkDecision = withReason(
  z.strictObject({ action: fields.oneOf(Object.keys(LINK_MOVES)) }),
  ({ action }) => LINK_MOVES[action].needsReason,
);

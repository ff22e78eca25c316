import { BUSINESS_TYPES, formatPhone } from '@otobanko/shared';
import { formatAddress } from './text';

/** A stored value of an application, as people read it. */
export function formatField(t, field, value) {
  if (field === 'type') return t(`labels.businessType.${value}`);
  if (field === 'phone') return formatPhone(value);
  if (field === 'address') return formatAddress(value);
  return String(value);
}

export const businessTypeOptions = t =>
  BUSINESS_TYPES.map(value => ({
    value,
    label: formatField(t, 'type', value),
  }));

/** The tone of a history entry's dot. The applicant's own steps have none. */
export const HISTORY_TONES = {
  approved: 'good',
  reactivated: 'good',
  rejected: 'bad',
  suspended: 'bad',
  released: 'bad',
  closed: 'bad',
};

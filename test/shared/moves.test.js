import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  BUSINESS_STATUSES,
  canApplyToCentre,
  LINK_STATUSES,
  membershipActions,
  nextStatuses,
  ORDER_STATUSES,
} from '@otobanko/shared';

/** The statuses that have moves, each with its moves. */
const movesFrom = (statuses, movesOf) =>
  Object.fromEntries(
    statuses
      .map(status => [status, movesOf(status)])
      .filter(([, moves]) => moves.length > 0),
  );

const orderMoves = (side, delivery) =>
  movesFrom(ORDER_STATUSES, status => nextStatuses({ status, delivery }, side));

describe('status moves', () => {
  it('a centre takes a pickup through ready, and a shipment through shipped', () => {
    const pickup = {
      submitted: ['accepted', 'rejected', 'cancelled'],
      accepted: ['ready'],
      ready: ['completed'],
      shipped: ['completed'],
    };
    assert.deepEqual(orderMoves('centre', 'pickup'), pickup);
    assert.deepEqual(orderMoves('centre', 'shipping'), {
      ...pickup,
      accepted: ['shipped'],
    });
  });

  it('a business can only cancel, and only a submitted order', () => {
    assert.deepEqual(orderMoves('business', 'pickup'), {
      submitted: ['cancelled'],
    });
  });

  it("an administrator's decisions follow the status, and end once the record is closed", () => {
    const decisions = closedAt =>
      movesFrom(BUSINESS_STATUSES, status =>
        membershipActions({ status, closedAt }),
      );
    assert.deepEqual(decisions(null), {
      pending: ['approve', 'reject'],
      approved: ['suspend'],
      rejected: ['reopen', 'release'],
      suspended: ['reactivate', 'release'],
    });
    assert.deepEqual(decisions('2027-01-07T09:00:00.000Z'), {});
  });

  it('a business may apply to a centre anew, or after a rejection or revocation', () => {
    assert.equal(canApplyToCentre(null), true);
    assert.deepEqual(
      LINK_STATUSES.filter(status => canApplyToCentre({ status })),
      ['rejected', 'revoked'],
    );
  });
});

import { buildPropagation } from '../../../dev/seeding/builders';
import type { StageEvent } from '../propagationEvents';
import { findUndoableStageEvent } from '../stages';

const LOS_ANGELES = { getUtcOffsetMinutes: () => -480 };

/** Recorded at 20:30 on 10 March in Los Angeles. */
const ROOTING_EVENT: StageEvent = {
  id: 'event-1',
  propagationId: 'propagation-1',
  fromStage: 'cutting',
  toStage: 'rooting',
  at: '2027-03-11T04:30:00.000Z',
};

describe('findUndoableStageEvent', () => {
  it('returns the event on the local day of the tap, whatever date was entered', () => {
    const propagation = buildPropagation({ rootDate: '2027-03-05' });

    expect(findUndoableStageEvent(propagation, [ROOTING_EVENT], '2027-03-10', LOS_ANGELES)).toBe(
      ROOTING_EVENT,
    );
  });

  it('returns null on the next local day', () => {
    const propagation = buildPropagation({ rootDate: '2027-03-05' });

    expect(
      findUndoableStageEvent(propagation, [ROOTING_EVENT], '2027-03-11', LOS_ANGELES),
    ).toBeNull();
  });

  it.each(['failedDate', 'transferredDate'])('returns null when %s is set', (field) => {
    const propagation = buildPropagation({ rootDate: '2027-03-05', [field]: '2027-03-10' });

    expect(
      findUndoableStageEvent(propagation, [ROOTING_EVENT], '2027-03-10', LOS_ANGELES),
    ).toBeNull();
  });
});

import { buildPhoto, buildPropagation } from '../../../dev/seeding/builders';
import { buildTimeline, type PropagationHistory } from '../timeline';

const EVENT = { propagationId: 'propagation-1', at: '2027-03-10T12:00:00.000Z' };

function buildHistory(fields: Partial<PropagationHistory>): PropagationHistory {
  return {
    propagation: buildPropagation({ startDate: '2027-03-01' }),
    photos: [],
    stageEvents: [],
    waterLogs: [],
    methodChanges: [],
    notes: [],
    ...fields,
  };
}

function listEntryIds(fields: Partial<PropagationHistory>) {
  return buildTimeline(buildHistory(fields)).map((entry) => entry.id);
}

describe('buildTimeline', () => {
  it('orders entries by their entered date, newest first', () => {
    const entryIds = listEntryIds({
      photos: [buildPhoto({ id: 'photo', takenDate: '2027-03-05' })],
      notes: [{ ...EVENT, id: 'note', date: '2027-03-03', text: 'Trimmed rot' }],
      waterLogs: [{ ...EVENT, id: 'water', date: '2027-03-08' }],
    });

    expect(entryIds).toEqual(['water', 'photo', 'note', 'start']);
  });

  it('orders the entries of one day by time, between the ending and the start', () => {
    const entryIds = listEntryIds({
      propagation: buildPropagation({ startDate: '2027-03-10', failedDate: '2027-03-10' }),
      photos: [
        buildPhoto({ id: 'photo', takenDate: '2027-03-10', takenAt: '2027-03-10T08:00:00.000Z' }),
      ],
      waterLogs: [{ ...EVENT, id: 'water', date: '2027-03-10', at: '2027-03-10T09:00:00.000Z' }],
    });

    expect(entryIds).toEqual(['failure', 'water', 'photo', 'start']);
  });

  it('lists a photo from before the start last', () => {
    expect(
      listEntryIds({ photos: [buildPhoto({ id: 'photo', takenDate: '2027-02-20' })] }),
    ).toEqual(['start', 'photo']);
  });

  it('dates a stage entry from the propagation, not from the time of its event', () => {
    const history = buildHistory({
      propagation: buildPropagation({ rootDate: '2027-03-04' }),
      stageEvents: [{ ...EVENT, id: 'rooting', fromStage: 'cutting', toStage: 'rooting' }],
    });

    expect(buildTimeline(history)[0]).toMatchObject({ stage: 'rooting', date: '2027-03-04' });
  });

  it('sets isLatest on the newest move only', () => {
    const history = buildHistory({
      methodChanges: [
        { ...EVENT, id: 'second', date: '2027-03-08', fromMethod: 'leca', toMethod: 'soil' },
        { ...EVENT, id: 'first', date: '2027-03-08', fromMethod: 'water', toMethod: 'leca' },
      ],
    });

    expect(buildTimeline(history)).toMatchObject([
      { id: 'second', isLatest: true },
      { id: 'first', isLatest: false },
      { id: 'start' },
    ]);
  });
});

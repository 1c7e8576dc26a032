import { buildLoadList, listOpenJobs } from './loadList';
import { applyQueuedEdits, getChangedDetails } from './siteDetails';

function createInstallation(propertyId, details = {}) {
  const cut = { lightType: 'c9', colour: 'warm_white', cutFeet: 55, bulbCount: 50 };
  return { propertyId, details, cutList: { cuts: [cut], clipCount: 50, wreathDiameters: [36] } };
}

function createJob(propertyId, type = 'install') {
  return { id: `job-${propertyId}`, propertyId, type };
}

describe('buildLoadList', () => {
  it('sums the installs of the day by kind of light', () => {
    const installations = [createInstallation('a'), createInstallation('b')];

    expect(buildLoadList([createJob('a'), createJob('b')], installations)).toMatchObject({
      lights: [{ title: 'Warm white C9', cutFeet: 110, bulbCount: 100 }],
      clipCount: 100,
      wreaths: [{ diameter: 36, count: 2 }],
    });
  });

  it('lists the bin of a takedown but no lights', () => {
    const installations = [{ ...createInstallation('a'), bins: [{ number: 'B-12', shelf: '' }] }];

    expect(buildLoadList([createJob('a', 'takedown')], installations)).toMatchObject({
      lights: [],
      bins: [{ bin: { number: 'B-12' } }],
    });
  });

  it('lists the bins of two visits once, in shelf order', () => {
    const bins = [{ shelf: 'A10' }, { shelf: 'A9' }];

    const loadList = buildLoadList([createJob('a'), createJob('a')], [{ propertyId: 'a', bins }]);

    expect(loadList.bins.map(({ bin }) => bin.shelf)).toEqual(['A9', 'A10']);
  });

  it('reports an install that has no cut list', () => {
    expect(buildLoadList([createJob('a')], []).unmeasuredJobs).toEqual([createJob('a')]);
  });
});

it('selects open jobs by their date in the company time zone', () => {
  const job = { status: 'scheduled', start: '2026-11-04T01:00:00Z' };
  const items = [{ job }, { job: { ...job, status: 'done' } }];

  expect(listOpenJobs(items, '2026-11-03', 'America/Chicago')).toEqual([job]);
});

it('sends only the changed site details', () => {
  const initialValues = { gateCode: '1234', timerLocation: '' };

  expect(getChangedDetails({ gateCode: '1234', timerLocation: ' Porch ' }, initialValues)).toEqual({
    timerLocation: 'Porch',
  });
});

it('applies a queued edit to its own property only', () => {
  const edit = {
    kind: 'editInstallation',
    payload: { propertyId: 'a', changes: { gateCode: '9' } },
  };

  const records = ['a', 'b'].map((id) => applyQueuedEdits(createInstallation(id), [edit]));

  expect(records.map(({ details }) => details.gateCode)).toEqual(['9', undefined]);
});

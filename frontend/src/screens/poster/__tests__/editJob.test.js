import { screen } from '@testing-library/react-native';
import { buildJob, buildTakenJob } from '../../../__tests__/support/builders';
import { FakeApiError } from '../../../__tests__/support/fakeApi';
import { fillField, pressButton } from '../../../__tests__/support/renderApp';
import { renderTransferStatus } from './support/posterActions';

const OPEN_JOB = buildJob({ passengerName: 'Helen Ashworth', pickupAt: '2027-01-12T13:30:42.000Z' });
const TAKEN_JOB = buildTakenJob({ id: OPEN_JOB.id });
const EDIT_ROUTE = `PATCH /jobs/${OPEN_JOB.id}`;

async function renderEditJob(job, handleEdit = ({ body }) => ({ ...job, ...body, version: body.version + 1 })) {
  const app = await renderTransferStatus(job, { routes: { [EDIT_ROUTE]: handleEdit } });
  await pressButton('Edit job');
  return app;
}

async function saveChanges({ api }) {
  await pressButton('Save changes');
  await screen.findByText('Changes saved');
  return api.getRequests(EDIT_ROUTE).at(-1).body;
}

test('sends only the changed field and the version', async () => {
  const app = await renderEditJob(OPEN_JOB);

  await pressButton('More bags');

  expect(await saveChanges(app)).toEqual({ luggage: 4, version: 1 });
});

test('clears an emptied flight number', async () => {
  const app = await renderEditJob(OPEN_JOB);

  await fillField('Flight number', '');

  expect(await saveChanges(app)).toEqual({ flightNumber: null, version: 1 });
});

test('closes without a request when nothing changed', async () => {
  const { api } = await renderEditJob(OPEN_JOB);

  await pressButton('Save changes');

  await screen.findByRole('button', { name: 'Edit job' });
  expect(api.getRequests(EDIT_ROUTE)).toEqual([]);
});

test('locks the fee, currency, payment method and class of a taken job', async () => {
  await renderEditJob(TAKEN_JOB);

  expect(screen.getByLabelText('Fee')).toHaveProp('readOnly', true);
  expect(screen.getByRole('button', { name: /^Currency/ })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Cash' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Sedan' })).toBeDisabled();
});

test('rejects lower earnings on a taken job', async () => {
  await renderEditJob(TAKEN_JOB);
  await fillField('Earnings', '60');

  await pressButton('Save changes');

  expect(await screen.findByText(/Earnings: This can’t go down/)).toBeOnTheScreen();
});

test("shows the backend's seat limit under the passenger count", async () => {
  const error = new FakeApiError(400, 'validation_failed', { passengers: 'exceeds_driver_seats' });
  await renderEditJob(TAKEN_JOB, () => Promise.reject(error));
  await pressButton('More passengers');

  await pressButton('Save changes');

  expect(await screen.findByText(/doesn’t have this many seats/)).toBeOnTheScreen();
});

test('explains a version conflict and keeps the input', async () => {
  const { api } = await renderEditJob(OPEN_JOB, () => Promise.reject(new FakeApiError(409, 'job_changed')));
  await fillField('Notes', 'Child seat');
  api.routes[`GET /jobs/${OPEN_JOB.id}`] = TAKEN_JOB;

  await pressButton('Save changes');

  expect(await screen.findByText('Luke Borg took this job while you were editing')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Child seat');
});

test('does not undo a change that was made elsewhere', async () => {
  const app = await renderEditJob(OPEN_JOB);
  await fillField('Notes', 'Child seat');

  await app.updateJob({ earnings: 9000 });

  await screen.findByText('This job changed while you were editing');
  expect(await saveChanges(app)).toEqual({ notes: 'Child seat', version: 2 });
});

describe('after a stored save whose response was lost', () => {
  let app;

  beforeEach(async () => {
    app = await renderEditJob(OPEN_JOB, () => Promise.reject(new FakeApiError(504)));
    await pressButton('More bags');
    await pressButton('Save changes');
    await screen.findByText(/Something went wrong/);
    await app.updateJob({ luggage: 4 });
  });

  test('reports the save instead of a conflict', async () => {
    expect(await screen.findByText('Your last save went through after all')).toBeOnTheScreen();
    expect(screen.queryByText('This job changed while you were editing')).not.toBeOnTheScreen();
  });

  test('sends a value that the user has restored', async () => {
    app.api.routes[EDIT_ROUTE] = OPEN_JOB;

    await pressButton('Fewer bags');

    expect(await saveChanges(app)).toMatchObject({ luggage: 3 });
  });
});

test('disables saving once the driver has confirmed', async () => {
  const app = await renderEditJob(TAKEN_JOB);

  await app.updateJob({ status: 'arriving' });

  expect(await screen.findByText(/can’t be edited any more/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('asks before leaving with changes', async () => {
  await renderEditJob(OPEN_JOB);
  await pressButton('More bags');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

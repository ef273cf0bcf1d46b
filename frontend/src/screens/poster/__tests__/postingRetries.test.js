import { screen } from '@testing-library/react-native';
import { buildJob } from '../../../__tests__/support/builders';
import { FakeApiError } from '../../../__tests__/support/fakeApi';
import { fillField, pressButton, pressControl } from '../../../__tests__/support/renderApp';
import { fillJobForm, renderNewJob, submitJobForm } from './support/posterActions';

/** Posts a job that the backend stores, but whose response a proxy replaces with a 504. */
async function postWithLostResponse() {
  const app = await renderNewJob({ routes: { 'POST /jobs': () => Promise.reject(new FakeApiError(504)) } });
  await fillJobForm(app);
  await pressButton('Post job');
  await screen.findByText(/Something went wrong/);
  const job = buildJob(app.api.getRequests('POST /jobs')[0].body);
  app.api.routes['POST /jobs'] = job;
  return { app, job, editRoute: `PATCH /jobs/${job.id}` };
}

test('repeats the job id on a retry', async () => {
  const { app, job } = await postWithLostResponse();

  expect(await submitJobForm(app)).toMatchObject({ id: job.id });
});

test('sends what changed since the stored attempt as an edit', async () => {
  const { app, job, editRoute } = await postWithLostResponse();
  app.api.routes[editRoute] = ({ body }) => ({ ...job, ...body, version: 2 });
  await fillField('Earnings', '80');

  await submitJobForm(app);

  expect(app.api.getRequests(editRoute)[0].body).toEqual({ earnings: 8000, version: 1 });
});

test('says that the job is posted without the changes if that edit fails', async () => {
  const { app, editRoute } = await postWithLostResponse();
  app.api.routes[editRoute] = () =>
    Promise.reject(new FakeApiError(400, 'validation_failed', { fee: 'locked_while_taken' }));
  await fillField('Fee', '20');

  await pressButton('Post job');

  expect(await screen.findByText('This job is already posted')).toBeOnTheScreen();
});

test('disables the button while the request is pending', async () => {
  const app = await renderNewJob({ routes: { 'POST /jobs': () => new Promise(() => {}) } });
  await fillJobForm(app);

  await pressButton('Post job');

  expect(await screen.findByRole('button', { name: 'Post job', busy: true })).toBeDisabled();
});

test('gives the next job a new id', async () => {
  const app = await renderNewJob();
  await fillJobForm(app);
  const firstJob = await submitJobForm(app);
  await pressButton('Back');
  await pressControl('tab', 'New job');
  await fillJobForm(app);

  await pressButton('Post job');

  await screen.findByText('Waiting for a driver');
  expect(app.api.getRequests('POST /jobs')[1].body.id).not.toBe(firstJob.id);
});

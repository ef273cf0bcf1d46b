import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { AIRPORT, buildImage } from '../../__tests__/support/jobBuilders.js';
import { createTransfer, fetchJob, uploadPhoto } from '../../__tests__/support/jobRequests.js';
import { assertError, createTestContext, START_TIME } from '../../__tests__/support/testContext.js';

const context = createTestContext();

async function uploadToNewJob(overrides) {
  const { job, driver } = await createTransfer(context, 'taken');
  return uploadPhoto(context, driver, job, overrides);
}

/** Uploads `image`, and returns the metadata of the copy that the poster downloads. */
async function readStoredMetadata(image, size = 'full') {
  const { job, driver, poster } = await createTransfer(context, 'taken');
  const { body } = await uploadPhoto(context, driver, job, { photo: await image.toBuffer() });
  const { bytes } = await context.sendRequest('GET', `/evidence/${body.id}/photo`, { user: poster, query: { size } });
  return sharp(bytes).metadata();
}

test('lists an uploaded photo with its position and time', async () => {
  const { job, driver, poster } = await createTransfer(context, 'taken');

  await uploadPhoto(context, driver, job, AIRPORT);

  const { evidence } = await fetchJob(context, poster, job);
  assert.partialDeepStrictEqual(evidence, [{ ...AIRPORT, takenAt: START_TIME, uploadState: 'uploaded' }]);
});

test('converts a PNG to a JPEG without enlarging it', async () => {
  const { format, width } = await readStoredMetadata(buildImage({ width: 40 }).png());

  assert.deepEqual([format, width], ['jpeg', 40]);
});

for (const [size, expectedWidth] of Object.entries({ full: 1600, thumbnail: 320 })) {
  test(`scales the ${size} size down to ${expectedWidth} pixels`, async () => {
    const { width } = await readStoredMetadata(buildImage({ width: 2000, height: 100 }).jpeg(), size);

    assert.equal(width, expectedWidth);
  });
}

test('applies the EXIF orientation', async () => {
  const image = buildImage({ width: 40, height: 20 }).withMetadata({ orientation: 6 }).jpeg();

  const { width, height } = await readStoredMetadata(image);

  assert.deepEqual([width, height], [20, 40]);
});

test('removes the EXIF metadata', async () => {
  const { exif } = await readStoredMetadata(buildImage().withMetadata({ orientation: 6 }).jpeg());

  assert.equal(exif, undefined);
});

test('stores one photo for concurrent uploads with the same id', async () => {
  const { job, driver } = await createTransfer(context, 'taken');
  const fields = { id: randomUUID() };

  const responses = await Promise.all(
    [fields, fields].map((overrides) => uploadPhoto(context, driver, job, overrides)),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 201]);
  assert.equal((await readdir(path.join(context.directory, job.assignment.id))).length, 2);
});

const INVALID_PHOTOS = {
  'an empty file': async () => '',
  'an SVG': async () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
  'a WebP': () => buildImage().webp().toBuffer(),
  'a truncated JPEG': async () => (await buildImage({ width: 800, height: 600 }).jpeg().toBuffer()).subarray(0, 1500),
};

for (const [description, createBytes] of Object.entries(INVALID_PHOTOS)) {
  test(`rejects ${description}`, async () => {
    const { body } = await uploadToNewJob({ photo: await createBytes() });

    assert.deepEqual(body.fieldErrors, { photo: 'invalid' });
  });
}

test('rejects a photo over 10 MB', async () => {
  assertError(await uploadToNewJob({ photo: Buffer.alloc(10 * 1024 * 1024 + 1) }), 413, 'photo_too_large');
});

test('rejects a photo over 50 megapixels', async () => {
  const photo = await buildImage({ width: 10_000, height: 5001 }).jpeg({ optimiseCoding: false }).toBuffer();

  assertError(await uploadToNewJob({ photo }), 413, 'photo_too_large');
});

test('accepts 20 of 21 concurrent photos for one assignment', async () => {
  const { job, driver } = await createTransfer(context, 'taken');

  const responses = await Promise.all(Array.from({ length: 21 }, () => uploadPhoto(context, driver, job)));

  assert.deepEqual(responses.map(({ body }) => body.code).filter(Boolean), ['photo_limit_reached']);
});

test('names an invalid multipart field', async () => {
  const { body } = await uploadToNewJob({ lat: 'north' });

  assert.deepEqual(body.fieldErrors, { lat: 'invalid' });
});

test('rejects a multipart body that ends early', async () => {
  const { job, driver } = await createTransfer(context, 'taken');
  const headers = { 'content-type': 'multipart/form-data; boundary=b' };
  const body = '--b\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\npartial';

  const response = await context.sendRequest('POST', `/jobs/${job.id}/evidence`, { user: driver, headers, body });

  assertError(response, 400, 'malformed_request');
});

import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct-horse-42';

export function buildRegistration(overrides = {}) {
  return {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    role: 'driver',
    displayName: 'Luke Borg',
    phone: '+35679000142',
    ...overrides,
  };
}

export function buildVehicle(overrides = {}) {
  return { plate: 'KLY 482', model: 'Mercedes V-Class', vehicleClass: 'van', seats: 7, ...overrides };
}

/** Returns the new user with its session `token`. */
export async function registerAccount(context, overrides) {
  const { body } = await context.sendRequest('POST', '/auth/register', { body: buildRegistration(overrides) });
  return { ...body.user, token: body.token };
}

export function saveVehicle(context, driver, overrides) {
  return context.sendRequest('PUT', '/me/vehicle', { user: driver, body: buildVehicle(overrides) });
}

export async function registerDriver(context, { vehicle, ...overrides } = {}) {
  const driver = await registerAccount(context, overrides);
  await saveVehicle(context, driver, vehicle);
  return driver;
}

export function registerAgency(context, overrides = {}) {
  return registerAccount(context, {
    role: 'agency',
    displayName: 'Maria Camilleri',
    companyName: 'Lantern Bay Transfers',
    phone: '+35621000100',
    ...overrides,
  });
}

export function signIn(context, email, password = PASSWORD, requestOptions = {}) {
  return context.sendRequest('POST', '/auth/login', { body: { email, password }, ...requestOptions });
}

export function signOut(context, user) {
  return context.sendRequest('POST', '/auth/logout', { user });
}

export function requestPasswordReset(context, email) {
  return context.sendRequest('POST', '/auth/forgot', { body: { email } });
}

export function requestDeletion(context, user) {
  return context.sendRequest('DELETE', '/me', { user });
}

export function updateProfile(context, user, changes) {
  return context.sendRequest('PATCH', '/me', { user, body: changes });
}

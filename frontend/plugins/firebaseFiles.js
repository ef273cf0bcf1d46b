/** Returns the paths of Firebase's configuration files as `{ android, ios }`, or null for a build without Firebase. */
function findFirebaseFiles() {
  const android = process.env.GOOGLE_SERVICES_JSON;
  const ios = process.env.GOOGLE_SERVICES_PLIST;
  if (Boolean(android) !== Boolean(ios)) {
    throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST, or neither');
  }
  return android ? { android, ios } : null;
}

module.exports = { findFirebaseFiles };

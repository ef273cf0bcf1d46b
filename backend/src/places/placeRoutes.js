export async function registerPlaceRoutes() {}

export async function inspectTrips(_args: string[]) {}

export const plusRefusals = { needsPlus: 'This needs Twopurse Plus.' };

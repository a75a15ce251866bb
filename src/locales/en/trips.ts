export const trips = {} as const;

export const tripRefusals = {
  alreadyOnTrip: 'You are already on this trip. The code still works for someone else.',
  lastTripMember: 'You are the only member of this trip. Archive or delete it instead.',
  organiserOnly: 'Only the trip’s organiser can do this.',
  poolNotEmpty: 'There is still cash in the pool. Hand it to someone else first.',
  poolOverspent:
    'More was spent from the pool than was put in. Add the difference as the holder’s contribution first.',
  tripBalanceOpen:
    'A balance has to be zero before leaving the trip. Mark its transfers paid first.',
  tripClosed: 'This trip is finished. Its organiser can reopen it.',
  tripFull: 'This trip is full. A trip holds up to {{most}} people, guests included.',
  tripHasMembers: 'Other people are on this trip, so it can’t be deleted. Archive it instead.',
  tripNameTaken: 'Someone on this trip is already called {{name}}. Add an initial.',
  tripUnsettled: 'Some transfers are still unpaid. Mark them paid, then finish the trip.',
};

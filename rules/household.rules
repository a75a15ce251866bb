// A member's own record, which names the seat that they sit in.
function writesFromOwnSeat(householdId) {
  return writesHousehold(householdId) && isOwnWrite() && isLive()
    && isUser(household(householdId).seats[next().seat].userId);
}

// It has to exist, or a tombstone could take an id that is meant for the partner.
function removesOwnShared(householdId) {
  return isTombstone() && resource != null && writesHousehold(householdId) && isOwnWrite();
}

match /households/{householdId} {
  allow read: if request.auth != null && request.auth.uid in resource.data.memberIds;

  // Held jointly, so written only by functions.
  match /{collection}/{id} {
    allow read: if collection in ['categories', 'budgets', 'splitSetting', 'settlements', 'activity']
      && readsHousehold(householdId);
  }
}

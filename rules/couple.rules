match /households/{householdId} {
  match /listItems/{id} {
    allow read: if readsHousehold(householdId);
    allow create, update: if removesOwnShared(householdId)
      || writesFromOwnSeat(householdId) && listItemsShape(next()) && isFiledByDate(next());
  }

  // Each person has their own tick on an item, so nobody writes the other's documents.
  // The item is not looked up: clearing a long list would pass a batch's 20 look-ups.
  match /ticks/{id} {
    allow read: if readsHousehold(householdId);
    allow create, update: if writesFromOwnSeat(householdId) && ticksShape(next())
      && isFiledByDate(next()) && id == next().itemId + '_' + next().seat;
  }

  match /countdowns/{id} {
    allow read: if readsHousehold(householdId);
    allow create, update: if removesOwnShared(householdId)
      || writesFromOwnSeat(householdId) && countdownsShape(next());
  }
}

match /households/{householdId} {
  function entryInQuestion() {
    return get(/databases/$(database)/documents/households/$(householdId)/entries/$(next().entryId)).data;
  }

  // The id allows each person one for each entry.
  function isOwnSayOnEntry(id) {
    return writesFromOwnSeat(householdId) && id == next().entryId + '_' + next().seat
      && entryInQuestion().ownerId != null;
  }

  match /reactions/{id} {
    allow read: if readsHousehold(householdId);
    allow create, update: if removesOwnShared(householdId)
      || isOwnSayOnEntry(id) && reactionsShape(next());
  }

  match /fixes/{id} {
    function isOwnSide(d) {
      return isUser(entryInQuestion().ownerId)
        ? d.suggestion == null && d.answer != null
        : d.answer == null
          && (d.suggestion.categoryId == null || isCategoryOf(householdId, d.suggestion.categoryId));
    }

    allow read: if readsHousehold(householdId);
    allow create, update: if removesOwnShared(householdId)
      || isOwnSayOnEntry(id) && fixesShape(next()) && isOwnSide(next());
  }
}

function isSoundEntry(d, ledgerCurrency) {
  return isCategoryOf(d.ledgerId, d.categoryId)
    && (d.amount < 0
      ? d.amountHome <= 0 && d.kind in ['expense', 'transfer']
      : d.amount > 0 && d.amountHome >= 0 && d.kind != 'expense')
    && (d.currency == ledgerCurrency ? d.amountHome == d.amount : d.rateSource != 'same');
}

function isFiledByDate(d) {
  return d.months[d.months.size() - 1] == d.date[0:7];
}

function isSharedEntry(d, householdId) {
  return d.ledgerId == householdId && d.paidBy != null
    && d.split.shareA <= (d.split.mode == 'exact' ? math.abs(d.amount) : 10000)
    && isSoundEntry(d, household(householdId).currency);
}

match /users/{userId}/entries/{entryId} {
  function isPrivateEntry(d) {
    return ownsOpenLedger(userId, d.ledgerId) && entriesShape(d) && isFiledByDate(d)
      && d.paidBy == null && d.split == null
      && isSoundEntry(d, privateLedger(userId, d.ledgerId).currency)
      && (resource != null || d.importId == null || isInOpenImport(d));
  }

  allow read: if isUser(userId);
  allow create, update: if isOwnWrite()
    && (isLive() ? isPrivateEntry(next()) : isTombstone() && ownsAccount(userId));
}

match /households/{householdId} {
  // A deleted shared entry keeps its content, for the activity log.
  match /entries/{entryId} {
    allow read: if readsHousehold(householdId);
    allow create, update: if writesHousehold(householdId) && isOwnWrite() && entriesShape(next())
      && isSharedEntry(next(), householdId) && isFiledByDate(next())
      && (resource == null
        ? next().importId == null || isInOpenImport(next())
        : keeps(['importId']) && next().months.hasAll(resource.data.months));
  }

  match /supersededEdits/{editId} {
    allow read: if readsHousehold(householdId);
    allow create: if writesHousehold(householdId) && isOwnWrite() && supersededEditsShape(next())
      && isSharedEntry(next(), householdId)
      && isUser(get(/databases/$(database)/documents/households/$(householdId)/entries/$(next().entryId)).data.ownerId);
  }
}

match /users/{userId}/recurringRules/{ruleId} {
  function isPrivateRule(d) {
    return ownsOpenLedger(userId, d.ledgerId) && recurringRulesShape(d)
      && d.paidBy == null && d.split == null
      && isSoundEntry(d, privateLedger(userId, d.ledgerId).currency);
  }

  allow read: if isUser(userId);
  allow create, update: if isOwnWrite()
    && (isLive() ? isPrivateRule(next()) : isTombstone() && ownsAccount(userId));
}

match /households/{householdId}/recurringRules/{ruleId} {
  allow read: if readsHousehold(householdId);
  allow create, update: if writesHousehold(householdId) && isOwnWrite()
    && (isLive() ? recurringRulesShape(next()) && isSharedEntry(next(), householdId) : isTombstone());
}

match /households/{householdId} {
  allow read: if request.auth != null && request.auth.uid in resource.data.memberIds;

  // Held jointly, so written only by functions.
  match /{collection}/{id} {
    allow read: if collection in ['categories', 'budgets', 'splitSetting', 'settlements']
      && readsHousehold(householdId);
  }
}

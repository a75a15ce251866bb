match /trips/{tripId} {
  function trip() {
    return get(/databases/$(database)/documents/trips/$(tripId)).data;
  }

  function readsTrip() {
    return request.auth != null && request.auth.uid in trip().memberIds;
  }

  function writesOwnInTrip() {
    return readsTrip() && trip().status == 'active' && isOwnWrite();
  }

  // Former members count: an expense saved without signal may arrive after one of them has left.
  function areOnTrip(placeIds) {
    return trip().placeIds.hasAll(placeIds) && placeIds.toSet().size() == placeIds.size();
  }

  function isValuedForTrip(d) {
    return d.currency != trip().currency || d.amountHome == d.amount;
  }

  function isSoundExpense(d) {
    return tripExpensesShape(d) && isValuedForTrip(d) && areOnTrip(d.participants)
      && (d.payer == null || areOnTrip([d.payer]))
      && d.shares.size() == (d.shareMode == 'equal' ? 0 : d.participants.size())
      && !('' in d.shares);
  }

  // Membership, roles and status are written only by functions.
  allow read: if request.auth != null && request.auth.uid in resource.data.memberIds;

  match /tripExpenses/{id} {
    allow read: if readsTrip();
    allow create, update: if writesOwnInTrip() && (isLive() ? isSoundExpense(next()) : isTombstone());
  }

  match /poolContributions/{id} {
    allow read: if readsTrip();
    allow create, update: if writesOwnInTrip() && (isLive()
      ? poolContributionsShape(next()) && isValuedForTrip(next()) && areOnTrip([next().from])
      : isTombstone());
  }

  match /repayments/{id} {
    allow read: if readsTrip();
    allow create, update: if writesOwnInTrip() && (isLive()
      ? repaymentsShape(next()) && areOnTrip([next().from, next().to])
      : isTombstone());
  }
}

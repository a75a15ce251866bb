match /users/{userId} {
  match /accounts/{accountId} {
    allow read: if isUser(userId);
    allow create, update: if ownsAccount(userId) && isOwnWrite()
      && (isLive() ? accountsShape(next()) : isTombstone());
  }

  match /snapshots/{month} {
    allow read: if isUser(userId);
    allow create, update: if ownsAccount(userId) && isOwnWrite() && isLive()
      && snapshotsShape(next()) && month.matches('(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])');
  }
}

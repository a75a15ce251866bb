// An import's rows skip the activity log, so it admits only as many as it announced, for a time.
function isInOpenImport(entry) {
  let opened = get(/databases/$(database)/documents/users/$(request.auth.uid)/imports/$(entry.importId)).data;
  return opened.status == 'open' && opened.ledgerId == entry.ledgerId
    && request.time.toMillis() < opened.expiresAt
    && request.resource.id.matches(entry.importId + '_[0-9]{5}')
    && request.resource.id < opened.endRowId;
}

match /users/{userId}/imports/{importId} {
  allow read: if isUser(userId);
}

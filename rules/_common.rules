function next() {
  return request.resource.data;
}

function isUser(userId) {
  return request.auth != null && request.auth.uid == userId;
}

// A sign-in token outlives a deleted account by up to an hour, and must not write it back.
function ownsAccount(userId) {
  return isUser(userId) && exists(/databases/$(database)/documents/users/$(userId)/standing/only);
}

function privateLedger(userId, ledgerId) {
  return get(/databases/$(database)/documents/users/$(userId)/ledgers/$(ledgerId)).data;
}

function ownsOpenLedger(userId, ledgerId) {
  return isUser(userId) && privateLedger(userId, ledgerId).archived == false;
}

function household(householdId) {
  return get(/databases/$(database)/documents/households/$(householdId)).data;
}

function readsHousehold(householdId) {
  return request.auth != null && request.auth.uid in household(householdId).memberIds;
}

function writesHousehold(householdId) {
  return readsHousehold(householdId) && household(householdId).status == 'active';
}

// Every client write: the caller owns the document for good, and builds on its stored revision.
function isOwnWrite() {
  let d = next();
  return isUser(d.ownerId) && d.syncedAt == request.time && hasEnvelope(d)
    && (resource == null
      ? d.revision == 1
      : d.revision == resource.data.revision + 1 && keeps(['ownerId', 'createdAt']));
}

function keeps(fields) {
  return resource == null || !next().diff(resource.data).affectedKeys().hasAny(fields);
}

function isLive() {
  return next().deletedAt == null;
}

// Clients never delete: they leave a tombstone with no content, which other devices can see.
function isTombstone() {
  return !isLive() && next().keys().hasOnly(envelopeKeys());
}

function isCategoryOf(ledgerId, categoryId) {
  return categoryId.matches(ledgerId + '_.+');
}

function isInOpenImport(entry) {
  let opened = get(/databases/$(database)/documents/users/$(request.auth.uid)/imports/$(entry.importId)).data;
  return opened.status == 'open' && opened.ledgerId == entry.ledgerId;
}

match /users/{userId}/giftNotes/{noteId} {
  allow read: if isUser(userId);
  allow create, update: if ownsAccount(userId) && isOwnWrite()
    && (isLive() ? giftNotesShape(next()) : isTombstone());
}

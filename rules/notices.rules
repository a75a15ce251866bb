match /users/{userId}/notices/{noticeId} {
  allow read: if isUser(userId);
}

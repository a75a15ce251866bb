match /users/{userId} {
  match /standing/{id} {
    allow read: if isUser(userId);
  }

  match /profile/{id} {
    allow read: if isUser(userId);
    allow update: if isUser(userId) && isOwnWrite() && isLive() && profileShape(next());
  }

  match /streak/{id} {
    allow read: if isUser(userId);
    allow create, update: if id == 'only' && ownsAccount(userId) && isOwnWrite() && isLive()
      && streakShape(next());
  }

  match /readMarks/{feed} {
    allow read: if isUser(userId);
    allow create, update: if ownsAccount(userId) && isOwnWrite() && isLive()
      && readMarksShape(next());
  }
}

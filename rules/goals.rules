// The server makes, finishes, reopens and deletes goals, since the free tier counts them.
function isGoalEdit() {
  return isOwnWrite() && isLive() && goalsShape(next()) && keeps(['status', 'currency', 'deletedAt']);
}

function isContributionTo(goal) {
  return contributionsShape(next()) && next().amount != 0 && goal.status == 'active';
}

match /users/{userId} {
  match /goals/{goalId} {
    allow read: if isUser(userId);
    allow update: if isUser(userId) && isGoalEdit();
  }

  match /contributions/{contributionId} {
    allow read: if isUser(userId);
    allow create, update: if ownsAccount(userId) && isOwnWrite()
      && (isLive()
        ? next().seat == null
          && isContributionTo(get(/databases/$(database)/documents/users/$(userId)/goals/$(next().goalId)).data)
        : isTombstone());
  }
}

match /households/{householdId} {
  match /goals/{goalId} {
    allow read: if readsHousehold(householdId);
    allow update: if writesHousehold(householdId) && isGoalEdit();
  }

  match /contributions/{contributionId} {
    allow read: if readsHousehold(householdId);
    allow create, update: if writesHousehold(householdId) && isOwnWrite()
      && (isLive()
        ? isUser(household(householdId).seats[next().seat].userId)
          && isContributionTo(get(/databases/$(database)/documents/households/$(householdId)/goals/$(next().goalId)).data)
        : isTombstone());
  }
}

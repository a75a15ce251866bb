match /users/{userId} {
  match /templates/{templateId} {
    allow read: if isUser(userId);
    allow create, update: if ownsAccount(userId) && isOwnWrite()
      && (isLive()
        ? templatesShape(next()) && isCategoryOf(next().ledgerId, next().categoryId)
        : isTombstone());
  }

  match /merchantRules/{ruleId} {
    allow read: if isUser(userId);
    allow create, update: if ownsAccount(userId) && isOwnWrite()
      && (isLive() ? merchantRulesShape(next()) : isTombstone());
  }
}

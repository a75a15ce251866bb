match /users/{userId} {
  // The server makes, archives and restores ledgers, since the free tier counts them.
  match /ledgers/{ledgerId} {
    allow read: if isUser(userId);
    allow update: if isUser(userId) && isOwnWrite() && isLive() && ledgersShape(next())
      && keeps(['kind', 'currency', 'archived', 'deletedAt']);
  }

  match /categories/{categoryId} {
    allow read: if isUser(userId);
    allow create, update: if ownsOpenLedger(userId, next().ledgerId) && isOwnWrite() && isLive()
      && categoriesShape(next()) && keeps(['ledgerId'])
      && isCategoryOf(next().ledgerId, categoryId)
      && (next().mergedInto == null
        || categoryId != next().ledgerId + '_other' && isCategoryOf(next().ledgerId, next().mergedInto));
  }

  match /budgets/{budgetId} {
    allow read: if isUser(userId);
    allow create, update: if ownsOpenLedger(userId, next().ledgerId) && isOwnWrite() && isLive()
      && budgetsShape(next())
      && (next().categoryId == null
        ? budgetId == next().ledgerId + '_' + next().from
        : budgetId == next().categoryId + '_' + next().from
          && isCategoryOf(next().ledgerId, next().categoryId));
  }
}

// Written by `npm run rules` from rules/*.rules and the schemas in domain/.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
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

    match /households/{householdId} {
      match /listItems/{id} {
        allow read: if readsHousehold(householdId);
        allow create, update: if removesOwnShared(householdId)
          || writesFromOwnSeat(householdId) && listItemsShape(next()) && isFiledByDate(next());
      }

      // Each person has their own tick on an item, so nobody writes the other's documents.
      // The item is not looked up: clearing a long list would pass a batch's 20 look-ups.
      match /ticks/{id} {
        allow read: if readsHousehold(householdId);
        allow create, update: if writesFromOwnSeat(householdId) && ticksShape(next())
          && isFiledByDate(next()) && id == next().itemId + '_' + next().seat;
      }

      match /countdowns/{id} {
        allow read: if readsHousehold(householdId);
        allow create, update: if removesOwnShared(householdId)
          || writesFromOwnSeat(householdId) && countdownsShape(next());
      }
    }

    function isSoundEntry(d, ledgerCurrency) {
      return isCategoryOf(d.ledgerId, d.categoryId)
        && (d.amount < 0
          ? d.amountHome <= 0 && d.kind in ['expense', 'transfer']
          : d.amount > 0 && d.amountHome >= 0 && d.kind != 'expense')
        && (d.currency == ledgerCurrency ? d.amountHome == d.amount : d.rateSource != 'same');
    }

    function isFiledByDate(d) {
      return d.months[d.months.size() - 1] == d.date[0:7];
    }

    function isSharedEntry(d, householdId) {
      return d.ledgerId == householdId && d.paidBy != null
        && d.split.shareA <= (d.split.mode == 'exact' ? math.abs(d.amount) : 10000)
        && isSoundEntry(d, household(householdId).currency);
    }

    match /users/{userId}/entries/{entryId} {
      function isPrivateEntry(d) {
        return ownsOpenLedger(userId, d.ledgerId) && entriesShape(d) && isFiledByDate(d)
          && d.paidBy == null && d.split == null
          && isSoundEntry(d, privateLedger(userId, d.ledgerId).currency)
          && (resource != null || d.importId == null || isInOpenImport(d));
      }

      allow read: if isUser(userId);
      allow create, update: if isOwnWrite()
        && (isLive() ? isPrivateEntry(next()) : isTombstone() && ownsAccount(userId));
    }

    match /households/{householdId} {
      // A deleted shared entry keeps its content, for the activity log.
      match /entries/{entryId} {
        allow read: if readsHousehold(householdId);
        allow create, update: if writesHousehold(householdId) && isOwnWrite() && entriesShape(next())
          && isSharedEntry(next(), householdId) && isFiledByDate(next())
          && (resource == null
            ? next().importId == null || isInOpenImport(next())
            : keeps(['importId']) && next().months.hasAll(resource.data.months));
      }

      match /supersededEdits/{editId} {
        allow read: if readsHousehold(householdId);
        allow create: if writesHousehold(householdId) && isOwnWrite() && supersededEditsShape(next())
          && isSharedEntry(next(), householdId)
          && isUser(get(/databases/$(database)/documents/households/$(householdId)/entries/$(next().entryId)).data.ownerId);
      }
    }

    match /fxRates/{day} {
      allow read: if request.auth != null;
    }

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

    // A member's own record, which names the seat that they sit in.
    function writesFromOwnSeat(householdId) {
      return writesHousehold(householdId) && isOwnWrite() && isLive()
        && isUser(household(householdId).seats[next().seat].userId);
    }

    // It has to exist, or a tombstone could take an id that is meant for the partner.
    function removesOwnShared(householdId) {
      return isTombstone() && resource != null && writesHousehold(householdId) && isOwnWrite();
    }

    match /households/{householdId} {
      allow read: if request.auth != null && request.auth.uid in resource.data.memberIds;

      // Held jointly, so written only by functions.
      match /{collection}/{id} {
        allow read: if collection in ['categories', 'budgets', 'splitSetting', 'settlements', 'activity']
          && readsHousehold(householdId);
      }
    }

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

    match /users/{userId}/notices/{noticeId} {
      allow read: if isUser(userId);
    }

    match /households/{householdId} {
      function entryInQuestion() {
        return get(/databases/$(database)/documents/households/$(householdId)/entries/$(next().entryId)).data;
      }

      // The id allows each person one for each entry.
      function isOwnSayOnEntry(id) {
        return writesFromOwnSeat(householdId) && id == next().entryId + '_' + next().seat
          && entryInQuestion().ownerId != null;
      }

      match /reactions/{id} {
        allow read: if readsHousehold(householdId);
        allow create, update: if removesOwnShared(householdId)
          || isOwnSayOnEntry(id) && reactionsShape(next());
      }

      match /fixes/{id} {
        function isOwnSide(d) {
          return isUser(entryInQuestion().ownerId)
            ? d.suggestion == null && d.answer != null
            : d.answer == null
              && (d.suggestion.categoryId == null || isCategoryOf(householdId, d.suggestion.categoryId));
        }

        allow read: if readsHousehold(householdId);
        allow create, update: if removesOwnShared(householdId)
          || isOwnSayOnEntry(id) && fixesShape(next()) && isOwnSide(next());
      }
    }

    match /users/{userId}/recurringRules/{ruleId} {
      function isPrivateRule(d) {
        return ownsOpenLedger(userId, d.ledgerId) && recurringRulesShape(d)
          && d.paidBy == null && d.split == null
          && isSoundEntry(d, privateLedger(userId, d.ledgerId).currency);
      }

      allow read: if isUser(userId);
      allow create, update: if isOwnWrite()
        && (isLive() ? isPrivateRule(next()) : isTombstone() && ownsAccount(userId));
    }

    match /households/{householdId}/recurringRules/{ruleId} {
      allow read: if readsHousehold(householdId);
      allow create, update: if writesHousehold(householdId) && isOwnWrite()
        && (isLive() ? recurringRulesShape(next()) && isSharedEntry(next(), householdId) : isTombstone());
    }

    match /trips/{tripId} {
      function trip() {
        return get(/databases/$(database)/documents/trips/$(tripId)).data;
      }

      function readsTrip() {
        return request.auth != null && request.auth.uid in trip().memberIds;
      }

      function writesOwnInTrip() {
        return readsTrip() && trip().status == 'active' && isOwnWrite();
      }

      // Former members count: an expense saved without signal may arrive after one of them has left.
      function areOnTrip(placeIds) {
        return trip().placeIds.hasAll(placeIds) && placeIds.toSet().size() == placeIds.size();
      }

      function isValuedForTrip(d) {
        return d.currency != trip().currency || d.amountHome == d.amount;
      }

      function isSoundExpense(d) {
        return tripExpensesShape(d) && isValuedForTrip(d) && areOnTrip(d.participants)
          && (d.payer == null || areOnTrip([d.payer]))
          && d.shares.size() == (d.shareMode == 'equal' ? 0 : d.participants.size())
          && !('' in d.shares);
      }

      // Membership, roles and status are written only by functions.
      allow read: if request.auth != null && request.auth.uid in resource.data.memberIds;

      match /tripExpenses/{id} {
        allow read: if readsTrip();
        allow create, update: if writesOwnInTrip() && (isLive() ? isSoundExpense(next()) : isTombstone());
      }

      match /poolContributions/{id} {
        allow read: if readsTrip();
        allow create, update: if writesOwnInTrip() && (isLive()
          ? poolContributionsShape(next()) && isValuedForTrip(next()) && areOnTrip([next().from])
          : isTombstone());
      }

      match /repayments/{id} {
        allow read: if readsTrip();
        allow create, update: if writesOwnInTrip() && (isLive()
          ? repaymentsShape(next()) && areOnTrip([next().from, next().to])
          : isTombstone());
      }
    }

    match /users/{userId}/giftNotes/{noteId} {
      allow read: if isUser(userId);
      allow create, update: if ownsAccount(userId) && isOwnWrite()
        && (isLive() ? giftNotesShape(next()) : isTombstone());
    }

    function envelopeKeys() {
      return ['ownerId', 'revision', 'editIds', 'createdAt', 'editedAt', 'deletedAt', 'months', 'syncedAt'];
    }

    function hasEnvelope(d) {
      return d.ownerId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.revision is int && d.revision >= 1
        && d.editIds is list && d.editIds.size() >= 1 && d.editIds.size() <= 10 && d.editIds.join(' ').matches('(([A-Za-z0-9][A-Za-z0-9_-]{0,199})( ([A-Za-z0-9][A-Za-z0-9_-]{0,199}))*)?') && d.editIds.join('').matches('[^ ]*')
        && d.createdAt is int && d.createdAt >= 0
        && d.editedAt is int && d.editedAt >= 0
        && (d.deletedAt == null || d.deletedAt is int && d.deletedAt >= 0)
        && d.months is list && d.months.size() <= 120 && d.months.join(' ').matches('(((19|20|21)[0-9]{2}-(0[1-9]|1[0-2]))( ((19|20|21)[0-9]{2}-(0[1-9]|1[0-2])))*)?') && d.months.join('').matches('[^ ]*');
    }

    function accountsShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['type', 'name', 'balance', 'currency', 'typedRate']))
        && d.type in ['investment', 'bank', 'cash', 'creditCard', 'loan']
        && d.name is string && d.name.size() >= 1 && d.name.size() <= 80
        && d.balance is int && d.balance >= -9999999999999 && d.balance <= 9999999999999
        && d.currency.matches('[A-Z]{3}')
        && (d.typedRate == null || d.typedRate.keys().hasOnly(['to', 'rate']) && d.typedRate.to.matches('[A-Z]{3}') && d.typedRate.rate.matches('[0-9]{1,14}([.][0-9]{1,20})?'));
    }

    function budgetsShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['ledgerId', 'categoryId', 'from', 'limit', 'rollover']))
        && d.ledgerId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && (d.categoryId == null || d.categoryId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}'))
        && d.from.matches('(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])')
        && (d.limit == null || d.limit is int && d.limit >= 1 && d.limit <= 9999999999999)
        && d.rollover is bool;
    }

    function categoriesShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['ledgerId', 'name', 'icon', 'hue', 'order', 'forIncome', 'mergedInto']))
        && d.ledgerId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.name is string && d.name.size() >= 1 && d.name.size() <= 80
        && d.icon.matches('[a-z0-9-]{1,40}')
        && d.hue in ['blue', 'green', 'coral', 'amber', 'teal', 'violet', 'pink', 'slate']
        && d.order is int && d.order >= 0 && d.order <= 1000000
        && d.forIncome is bool
        && (d.mergedInto == null || d.mergedInto.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}'));
    }

    function contributionsShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['goalId', 'amount', 'date', 'note', 'seat']))
        && d.goalId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.amount is int && d.amount >= -9999999999999 && d.amount <= 9999999999999
        && d.date.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)')
        && d.note is string && d.note.size() <= 280
        && (d.seat == null || d.seat in ['a', 'b']);
    }

    function countdownsShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['seat', 'title', 'date', 'yearly', 'picture']))
        && d.seat in ['a', 'b']
        && d.title is string && d.title.size() >= 1 && d.title.size() <= 80
        && d.date.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)')
        && d.yearly is bool
        && d.picture in ['rings', 'balloons', 'plane'];
    }

    function entriesShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['amount', 'currency', 'amountHome', 'fxRate', 'rateDate', 'rateSource', 'ledgerId', 'kind', 'date', 'payee', 'categoryId', 'note', 'paidBy', 'split', 'recurringId', 'importId', 'receiptPath']))
        && d.amount is int && d.amount >= -9999999999999 && d.amount <= 9999999999999
        && d.currency.matches('[A-Z]{3}')
        && d.amountHome is int && d.amountHome >= -9999999999999 && d.amountHome <= 9999999999999
        && d.fxRate.matches('[0-9]{1,14}([.][0-9]{1,20})?')
        && (d.rateDate == null || d.rateDate.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)'))
        && d.rateSource in ['same', 'table', 'pending', 'typed', 'charged']
        && d.ledgerId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.kind in ['expense', 'refund', 'income', 'transfer']
        && d.date.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)')
        && d.payee is string && d.payee.size() <= 240
        && d.categoryId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.note is string && d.note.size() <= 1000
        && (d.paidBy == null || d.paidBy in ['a', 'b', 'joint'])
        && (d.split == null || d.split.keys().hasOnly(['mode', 'shareA']) && d.split.mode in ['equal', 'percent', 'income', 'exact'] && d.split.shareA is int && d.split.shareA >= 0 && d.split.shareA <= 9999999999999)
        && (d.recurringId == null || d.recurringId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}'))
        && (d.importId == null || d.importId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}'))
        && (d.receiptPath == null || d.receiptPath is string && d.receiptPath.size() <= 400);
    }

    function fixesShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['entryId', 'seat', 'suggestion', 'answer']))
        && d.entryId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.seat in ['a', 'b']
        && (d.suggestion == null || d.suggestion.keys().hasOnly(['month', 'currency', 'size', 'payee', 'date', 'categoryId', 'paidBy', 'split', 'message']) && d.suggestion.month.matches('(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])') && d.suggestion.currency.matches('[A-Z]{3}') && (d.suggestion.size == null || d.suggestion.size is int && d.suggestion.size >= 1 && d.suggestion.size <= 9999999999999) && (d.suggestion.payee == null || d.suggestion.payee is string && d.suggestion.payee.size() <= 240) && (d.suggestion.date == null || d.suggestion.date.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)')) && (d.suggestion.categoryId == null || d.suggestion.categoryId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')) && (d.suggestion.paidBy == null || d.suggestion.paidBy in ['a', 'b', 'joint']) && (d.suggestion.split == null || d.suggestion.split.keys().hasOnly(['mode', 'shareA']) && d.suggestion.split.mode in ['equal', 'percent', 'income', 'exact'] && d.suggestion.split.shareA is int && d.suggestion.split.shareA >= 0 && d.suggestion.split.shareA <= 9999999999999) && d.suggestion.message.matches('[\\s\\S]{0,140}'))
        && (d.answer == null || d.answer.keys().hasOnly(['to', 'accepted']) && d.answer.to.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}') && d.answer.accepted is bool);
    }

    function giftNotesShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['recipient', 'partnerIn', 'idea', 'wishedIn', 'details', 'price', 'currency', 'date', 'bought']))
        && d.recipient is string && d.recipient.size() <= 80
        && (d.partnerIn == null || d.partnerIn.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}'))
        && d.idea is string && d.idea.size() <= 240
        && (d.wishedIn == null || d.wishedIn.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}'))
        && d.details is string && d.details.size() <= 1000
        && (d.price == null || d.price is int && d.price >= 1 && d.price <= 9999999999999)
        && d.currency.matches('[A-Z]{3}')
        && (d.date == null || d.date.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)'))
        && d.bought is bool;
    }

    function goalsShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['name', 'icon', 'hue', 'target', 'currency', 'dueDate', 'status']))
        && d.name is string && d.name.size() >= 1 && d.name.size() <= 80
        && d.icon.matches('[a-z0-9-]{1,40}')
        && d.hue in ['blue', 'green', 'coral', 'amber', 'teal', 'violet', 'pink', 'slate']
        && d.target is int && d.target >= 1 && d.target <= 9999999999999
        && d.currency.matches('[A-Z]{3}')
        && (d.dueDate == null || d.dueDate.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)'))
        && d.status in ['active', 'finished'];
    }

    function ledgersShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['kind', 'name', 'currency', 'timeZone', 'monthStartDay', 'archived']))
        && d.kind in ['personal', 'sub']
        && d.name is string && d.name.size() <= 80
        && d.currency.matches('[A-Z]{3}')
        && d.timeZone is string && d.timeZone.size() >= 1 && d.timeZone.size() <= 128
        && d.monthStartDay is int && d.monthStartDay >= 1 && d.monthStartDay <= 31
        && d.archived is bool;
    }

    function listItemsShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['list', 'seat', 'text', 'price', 'order', 'date']))
        && d.list in ['shopping', 'todo', 'wishlist']
        && d.seat in ['a', 'b']
        && d.text is string && d.text.size() >= 1 && d.text.size() <= 240
        && (d.price == null || d.price is int && d.price >= 1 && d.price <= 9999999999999)
        && d.order is int && d.order >= 0 && d.order <= 1000000
        && d.date.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)');
    }

    function merchantRulesShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['match', 'categoryId', 'categoryName', 'order']))
        && d.match is string && d.match.size() >= 1 && d.match.size() <= 240
        && d.categoryId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.categoryName is string && d.categoryName.size() >= 1 && d.categoryName.size() <= 80
        && d.order is int && d.order >= 0 && d.order <= 1000000;
    }

    function poolContributionsShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['amount', 'currency', 'amountHome', 'fxRate', 'rateDate', 'rateSource', 'date', 'from']))
        && d.amount is int && d.amount >= 1 && d.amount <= 9999999999999
        && d.currency.matches('[A-Z]{3}')
        && d.amountHome is int && d.amountHome >= 0 && d.amountHome <= 9999999999999
        && d.fxRate.matches('[0-9]{1,14}([.][0-9]{1,20})?')
        && (d.rateDate == null || d.rateDate.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)'))
        && d.rateSource in ['same', 'table', 'pending', 'typed', 'charged']
        && d.date.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)')
        && d.from.matches('p[0-9]{3}');
    }

    function profileShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['displayName', 'homeCurrency', 'monthlyIncome', 'biometric', 'maskWidget', 'billReminders']))
        && d.displayName is string && d.displayName.size() >= 1 && d.displayName.size() <= 80
        && d.homeCurrency.matches('[A-Z]{3}')
        && (d.monthlyIncome == null || d.monthlyIncome.keys().hasOnly(['amount', 'currency']) && d.monthlyIncome.amount is int && d.monthlyIncome.amount >= 0 && d.monthlyIncome.amount <= 9999999999999 && d.monthlyIncome.currency.matches('[A-Z]{3}'))
        && d.biometric is bool
        && d.maskWidget is bool
        && d.billReminders is bool;
    }

    function reactionsShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['entryId', 'seat', 'emoji', 'note']))
        && d.entryId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.seat in ['a', 'b']
        && (d.emoji == null || d.emoji in ['❤️', '👍', '😋', '🎉', '😅', '🤔'])
        && d.note.matches('[\\s\\S]{0,140}');
    }

    function readMarksShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['readUpTo']))
        && d.readUpTo is int && d.readUpTo >= 0;
    }

    function recurringRulesShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['amount', 'currency', 'amountHome', 'fxRate', 'rateDate', 'rateSource', 'ledgerId', 'categoryId', 'paidBy', 'split', 'kind', 'payee', 'interval', 'anchorDay', 'nextDate', 'endDate', 'active']))
        && d.amount is int && d.amount >= -9999999999999 && d.amount <= 9999999999999
        && d.currency.matches('[A-Z]{3}')
        && d.amountHome is int && d.amountHome >= -9999999999999 && d.amountHome <= 9999999999999
        && d.fxRate.matches('[0-9]{1,14}([.][0-9]{1,20})?')
        && (d.rateDate == null || d.rateDate.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)'))
        && d.rateSource in ['same', 'table', 'pending', 'typed', 'charged']
        && d.ledgerId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.categoryId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && (d.paidBy == null || d.paidBy in ['a', 'b', 'joint'])
        && (d.split == null || d.split.keys().hasOnly(['mode', 'shareA']) && d.split.mode in ['equal', 'percent', 'income', 'exact'] && d.split.shareA is int && d.split.shareA >= 0 && d.split.shareA <= 9999999999999)
        && d.kind in ['expense', 'income']
        && d.payee is string && d.payee.size() >= 1 && d.payee.size() <= 240
        && d.interval in ['weekly', 'fortnightly', 'monthly', 'yearly']
        && d.anchorDay is int && d.anchorDay >= 1 && d.anchorDay <= 31
        && d.nextDate.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)')
        && (d.endDate == null || d.endDate.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)'))
        && d.active is bool;
    }

    function repaymentsShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['from', 'to', 'amount', 'sequence']))
        && d.from.matches('p[0-9]{3}')
        && d.to.matches('p[0-9]{3}')
        && d.amount is int && d.amount >= 1 && d.amount <= 9999999999999
        && d.sequence is int && d.sequence >= 0 && d.sequence <= 1000000;
    }

    function snapshotsShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['currency', 'assets', 'liabilities']))
        && d.currency.matches('[A-Z]{3}')
        && d.assets is int
        && d.liabilities is int;
    }

    function streakShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['days', 'lastLogDate']))
        && d.days is int && d.days >= 1 && d.days <= 100000
        && d.lastLogDate.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)');
    }

    function supersededEditsShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['amount', 'currency', 'amountHome', 'fxRate', 'rateDate', 'rateSource', 'ledgerId', 'kind', 'date', 'payee', 'categoryId', 'note', 'paidBy', 'split', 'recurringId', 'importId', 'receiptPath', 'entryId']))
        && d.amount is int && d.amount >= -9999999999999 && d.amount <= 9999999999999
        && d.currency.matches('[A-Z]{3}')
        && d.amountHome is int && d.amountHome >= -9999999999999 && d.amountHome <= 9999999999999
        && d.fxRate.matches('[0-9]{1,14}([.][0-9]{1,20})?')
        && (d.rateDate == null || d.rateDate.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)'))
        && d.rateSource in ['same', 'table', 'pending', 'typed', 'charged']
        && d.ledgerId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.kind in ['expense', 'refund', 'income', 'transfer']
        && d.date.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)')
        && d.payee is string && d.payee.size() <= 240
        && d.categoryId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.note is string && d.note.size() <= 1000
        && (d.paidBy == null || d.paidBy in ['a', 'b', 'joint'])
        && (d.split == null || d.split.keys().hasOnly(['mode', 'shareA']) && d.split.mode in ['equal', 'percent', 'income', 'exact'] && d.split.shareA is int && d.split.shareA >= 0 && d.split.shareA <= 9999999999999)
        && (d.recurringId == null || d.recurringId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}'))
        && (d.importId == null || d.importId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}'))
        && (d.receiptPath == null || d.receiptPath is string && d.receiptPath.size() <= 400)
        && d.entryId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function templatesShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['ledgerId', 'kind', 'currency', 'categoryId', 'payee', 'paidBy', 'split', 'label', 'amount']))
        && d.ledgerId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.kind in ['expense', 'refund', 'income', 'transfer']
        && d.currency.matches('[A-Z]{3}')
        && d.categoryId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.payee is string && d.payee.size() <= 240
        && (d.paidBy == null || d.paidBy in ['a', 'b', 'joint'])
        && (d.split == null || d.split.keys().hasOnly(['mode', 'shareA']) && d.split.mode in ['equal', 'percent', 'income', 'exact'] && d.split.shareA is int && d.split.shareA >= 0 && d.split.shareA <= 9999999999999)
        && d.label is string && d.label.size() >= 1 && d.label.size() <= 80
        && (d.amount == null || d.amount is int && d.amount >= 1 && d.amount <= 9999999999999);
    }

    function ticksShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['itemId', 'seat', 'state', 'after', 'date']))
        && d.itemId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && d.seat in ['a', 'b']
        && d.state in ['open', 'done', 'cleared']
        && (d.after == null || d.after.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}'))
        && d.date.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)');
    }

    function tripExpensesShape(d) {
      return d.keys().hasOnly(envelopeKeys().concat(['amount', 'currency', 'amountHome', 'fxRate', 'rateDate', 'rateSource', 'date', 'title', 'payer', 'participants', 'shareMode', 'shares']))
        && d.amount is int && d.amount >= 1 && d.amount <= 9999999999999
        && d.currency.matches('[A-Z]{3}')
        && d.amountHome is int && d.amountHome >= 0 && d.amountHome <= 9999999999999
        && d.fxRate.matches('[0-9]{1,14}([.][0-9]{1,20})?')
        && (d.rateDate == null || d.rateDate.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)'))
        && d.rateSource in ['same', 'table', 'pending', 'typed', 'charged']
        && d.date.matches('((19|20|21)[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|((19|20|21)(0[48]|[2468][048]|[13579][26])|2000)-02-29)')
        && d.title is string && d.title.size() <= 160
        && (d.payer == null || d.payer.matches('p[0-9]{3}'))
        && d.participants is list && d.participants.size() >= 1 && d.participants.size() <= 50 && d.participants.join(' ').matches('((p[0-9]{3})( (p[0-9]{3}))*)?') && d.participants.join('').matches('[^ ]*')
        && d.shareMode in ['equal', 'weighted', 'exact']
        && d.shares is list && d.shares.size() <= 50 && d.shares.join(' ').matches('(([1-9][0-9]{0,12})( ([1-9][0-9]{0,12}))*)?') && d.shares.join('').matches('[^ ]*');
    }
  }
}

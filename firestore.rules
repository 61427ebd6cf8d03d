rules_version = '2';

// A document is written by its owner or by the server. Whatever has no rule here is refused.
service cloud.firestore {
    match /databases/{database}/documents {
        function getData(collectionId, id) {
            return get(/databases/$(database)/documents/$(collectionId)/$(id)).data;
        }

        // An ID token outlives a deletion or suspension by up to an hour.
        function isSignedIn() {
            return request.auth != null && !getData('users', request.auth.uid).deleted;
        }

        function isUser(userId) {
            return isSignedIn() && request.auth.uid == userId;
        }

        function isActiveUser(userId) {
            return isUser(userId) && !getData('users', userId).suspended;
        }

        function isUnmuted(userId, muteField) {
            return getData('users', userId).get(muteField, request.time) <= request.time;
        }

        function canWriteAs(userId) {
            return isActiveUser(userId) && isUnmuted(userId, 'mutedUntil');
        }

        function canChangeSettings(userId) {
            return isUser(userId) && isUnmuted(userId, 'settingsMutedUntil');
        }

        function hasBlocked(userId, otherId) {
            return otherId in get(/databases/$(database)/documents/users/$(userId)/private/account).data.blockedIds;
        }

        function isUnblockedPair(firstId, secondId) {
            return !hasBlocked(firstId, secondId) && !hasBlocked(secondId, firstId);
        }

        function hasDocument(collectionId, id) {
            return exists(/databases/$(database)/documents/$(collectionId)/$(id));
        }

        // A thread's id is `{taskId}_{helperId}`. Reading the thread itself here would end a
        // listener that opens before the first message.
        function isThreadMember(threadId) {
            let ids = threadId.split('_');
            return isSignedIn()
                && threadId == ids[0] + '_' + ids[1]
                && request.auth.uid in [ids[1], getData('tasks', ids[0]).posterId];
        }

        function isPaged() {
            return request.query.limit <= 50;
        }

        function changesOnly(fields) {
            return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
        }

        // size() counts an emoji as two UTF-16 code units, and the app's schemas count it as one.
        function countCodePoints(text) {
            return text.replace('.', 'x').size();
        }

        function isText(value, minLength, maxLength) {
            return value is string
                && countCodePoints(value.trim()) >= minLength
                && countCodePoints(value) <= maxLength;
        }

        function isInRange(value, min, max) {
            return value is number && value >= min && value <= max;
        }

        function isIntInRange(value, min, max) {
            return value is int && isInRange(value, min, max);
        }

        function isOwnUpload(url, extensions) {
            let segments = url.split('/');
            let nameParts = segments[segments.size() - 1].split('[.]');
            let upload = getData('uploads', nameParts[0]);
            return nameParts[1] in extensions
                && upload.url == url
                && upload.ownerId == request.auth.uid
                && !upload.isRemoving;
        }

        function hasValidVoiceNote(data) {
            return (data.voiceUrl == null && data.voiceSecs == null)
                || (isOwnUpload(data.voiceUrl, ['m4a', 'webm']) && isIntInRange(data.voiceSecs, 1, 120));
        }

        match /users/{userId} {
            function isValidProfile(profile) {
                return isText(profile.name, 2, 50)
                    && profile.skills.size() <= 13
                    && profile.skills.hasOnly([
                        'errands', 'laundry_cleaning', 'electrician', 'plumber', 'carpenter',
                        'mechanic', 'painter', 'appliance_repair', 'photographer', 'beautician',
                        'cook', 'driver', 'other'
                    ])
                    && (profile.photoUrl == null || isOwnUpload(profile.photoUrl, ['jpg']));
            }

            // A deleted user reads their own profile, which tells their other devices to sign out.
            allow get: if request.auth.uid == userId || isSignedIn();
            allow update: if isActiveUser(userId)
                && canChangeSettings(userId)
                && changesOnly(['name', 'photoUrl', 'skills'])
                && isValidProfile(request.resource.data);

            match /private/account {
                function isValidAlerts(alerts) {
                    return alerts.size() == 6
                        && alerts.isAvailable is bool
                        && alerts.includesOnline is bool
                        && alerts.hasQuietHours is bool
                        && alerts.radiusKm in [2, 5, 10, 25]
                        && isIntInRange(alerts.quietFromHour, 0, 23)
                        && isIntInRange(alerts.quietToHour, 0, 23);
                }

                function isValidHome(account) {
                    return isInRange(account.homeLat, 6, 38)
                        && isInRange(account.homeLng, 68, 98)
                        && isText(account.homeLabel, 1, 100)
                        && account.homeNames.keys().hasOnly(['en', 'hi', 'te'])
                        && account.homeNames.en == account.homeLabel
                        && isText(account.homeNames.get('hi', ''), 0, 100)
                        && isText(account.homeNames.get('te', ''), 0, 100);
                }

                allow get: if isUser(userId);
                allow update: if canChangeSettings(userId)
                    && changesOnly(['language'])
                    && request.resource.data.language in ['en', 'hi', 'te'];
                allow update: if canChangeSettings(userId)
                    && changesOnly(['homeLat', 'homeLng', 'homeLabel', 'homeNames'])
                    && isValidHome(request.resource.data);
                allow update: if canChangeSettings(userId)
                    && changesOnly(['alerts'])
                    && isValidAlerts(request.resource.data.alerts);
                allow update: if canChangeSettings(userId)
                    && changesOnly(['blockedIds'])
                    && request.resource.data.blockedIds.size() <= 500
                    && request.resource.data.blockedIds.join('').size() <= 500 * 64;
                allow update: if canChangeSettings(userId)
                    && changesOnly(['termsVersion', 'termsAcceptedAt'])
                    && request.resource.data.termsVersion is int
                    && request.resource.data.termsAcceptedAt == request.time;
            }

            match /private/earnings {
                allow get: if isUser(userId);
            }

            match /notices/{noticeId} {
                allow list: if isUser(userId) && isPaged();
            }

            match /sanctions/{sanctionId} {
                allow get: if isUser(userId);
            }

            match /pushTokens/{tokenHash} {
                allow create, update: if canChangeSettings(userId)
                    && request.resource.data.keys().hasOnly(['token', 'updatedAt'])
                    && isText(request.resource.data.token, 1, 4096)
                    && request.resource.data.updatedAt == request.time;
                allow delete: if isUser(userId);
            }

            match /readMarkers/{markerId} {
                allow get: if isUser(userId);
                allow create, update: if canChangeSettings(userId)
                    && (markerId == 'notices' || isThreadMember(markerId))
                    && request.resource.data.keys().hasOnly(['readAt'])
                    && request.resource.data.readAt is timestamp;
            }
        }

        match /tasks/{taskId} {
            function isParty(task) {
                return request.auth.uid == task.posterId || request.auth.uid == task.helperId;
            }

            function hasDocumentOnTask(collectionId) {
                return hasDocument(collectionId, taskId + '_' + request.auth.uid);
            }

            allow get: if isSignedIn()
                && (resource.data.status == 'open'
                    || isParty(resource.data)
                    || (!resource.data.get('isHidden', false)
                        && (hasDocumentOnTask('offers') || hasDocumentOnTask('threads'))));
            allow list: if isSignedIn() && isPaged()
                && (resource.data.status == 'open' || isParty(resource.data));

            match /private/contact {
                allow get: if isUser(getData('tasks', taskId).posterId);
                allow get: if isUser(getData('tasks', taskId).helperId)
                    && getData('tasks', taskId).status in ['assigned', 'done_pending', 'disputed'];
            }

            match /private/start {
                allow get: if isUser(getData('tasks', taskId).posterId);
            }

            match /events/{eventId} {
                allow list: if isSignedIn() && isPaged() && isParty(getData('tasks', taskId));
            }
        }

        // The id is `{taskId}_{helperId}`, so a helper has at most one offer on a task.
        match /offers/{offerId} {
            function isValidOffer(offer) {
                let task = getData('tasks', offer.taskId);
                return offer.keys().hasOnly([
                        'taskId', 'helperId', 'posterId', 'taskRevision', 'amountPaise',
                        'message', 'voiceUrl', 'voiceSecs', 'availableAt', 'status',
                        'createdAt', 'updatedAt'
                    ])
                    && offerId == offer.taskId + '_' + offer.helperId
                    && offer.status == 'pending'
                    && offer.updatedAt == request.time
                    && task.status == 'open'
                    && task.deadline > request.time
                    && offer.taskRevision == task.revision
                    && offer.posterId == task.posterId
                    && offer.helperId != task.posterId
                    && isIntInRange(offer.amountPaise, 5000, 10000000)
                    && (task.negotiable || offer.amountPaise == task.budgetPaise)
                    && isText(offer.message, 0, 300)
                    && hasValidVoiceNote(offer)
                    && (offer.availableAt == null
                        || offer.availableAt <= request.time + duration.value(90, 'd'))
                    && isUnblockedPair(offer.helperId, offer.posterId);
            }

            function isBelowOfferLimit() {
                return getData('tasks', request.resource.data.taskId).offerCount < 100;
            }

            allow get: if isUser(offerId.split('_')[1]) || isUser(resource.data.posterId);
            allow list: if isPaged()
                && (isUser(resource.data.helperId) || isUser(resource.data.posterId));
            allow create: if canWriteAs(request.resource.data.helperId)
                && isValidOffer(request.resource.data)
                && request.resource.data.createdAt == request.time
                && isBelowOfferLimit();
            allow update: if canWriteAs(resource.data.helperId)
                && isValidOffer(request.resource.data)
                && request.resource.data.createdAt == resource.data.createdAt
                && (resource.data.status == 'pending' || isBelowOfferLimit());
            allow update: if isUser(resource.data.helperId)
                && changesOnly(['status', 'updatedAt'])
                && resource.data.status == 'pending'
                && request.resource.data.status == 'withdrawn'
                && request.resource.data.updatedAt == request.time;
        }

        match /threads/{threadId} {
            allow get: if isThreadMember(threadId);
            allow list: if isSignedIn() && isPaged()
                && (request.auth.uid in resource.data.members
                    || request.auth.uid in resource.data.unreadBy);

            match /messages/{messageId} {
                // A helper may start a chat on an open task; either side may once an offer or
                // the thread exists.
                function canChat() {
                    let task = getData('tasks', threadId.split('_')[0]);
                    let helperId = threadId.split('_')[1];
                    return helperId != task.posterId
                        && isUnblockedPair(helperId, task.posterId)
                        && ((request.auth.uid == helperId && task.status == 'open')
                            || hasDocument('threads', threadId)
                            || hasDocument('offers', threadId));
                }

                function isValidMessage(message) {
                    return message.size() == 8
                        && message.createdAt == request.time
                        && isText(message.text, 0, 2000)
                        && (message.imageUrl == null || isOwnUpload(message.imageUrl, ['jpg']))
                        && hasValidVoiceNote(message)
                        && (message.phraseKey == null || message.phraseKey.matches('[A-Za-z]{1,40}'))
                        && (message.phraseValue == null || isIntInRange(message.phraseValue, 1, 9999999999999))
                        && [message.text.trim(), message.imageUrl, message.voiceUrl, message.phraseKey] != ['', null, null, null];
                }

                allow get: if isThreadMember(threadId);
                allow list: if isThreadMember(threadId) && isPaged();
                allow create: if isThreadMember(threadId)
                    && canWriteAs(request.resource.data.senderId)
                    && canChat()
                    && isValidMessage(request.resource.data);
            }
        }

        match /reviews/{reviewId} {
            allow get: if isUser(reviewId.split('_')[1]) || (isSignedIn() && !resource.data.isHidden);
            allow list: if isSignedIn() && isPaged() && resource.data.isHidden == false;
        }

        match /reports/{reportId} {
            allow get: if isUser(resource.data.reporterId);
        }

        match /payments/{paymentId} {
            allow get: if isUser(resource.data.posterId);
            allow list: if isUser(resource.data.posterId) && isPaged();
        }

        match /transfers/{transferId} {
            allow list: if isUser(resource.data.userId) && isPaged();
        }

        match /creditEntries/{entryId} {
            allow list: if isUser(resource.data.userId) && isPaged();
        }

        match /referrals/{refereeId} {
            allow list: if isUser(resource.data.referrerId) && isPaged();
        }
    }
}

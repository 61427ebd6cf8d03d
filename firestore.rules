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

        function isPaged() {
            return request.query.limit <= 50;
        }

        function changesOnly(fields) {
            return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
        }

        function isText(value, minLength, maxLength) {
            return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
        }

        function isInRange(value, min, max) {
            return value is number && value >= min && value <= max;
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
                && changesOnly(['name', 'photoUrl', 'skills'])
                && isValidProfile(request.resource.data);

            match /private/account {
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
                allow update: if isUser(userId)
                    && changesOnly(['language'])
                    && request.resource.data.language in ['en', 'hi', 'te'];
                allow update: if isUser(userId)
                    && changesOnly(['homeLat', 'homeLng', 'homeLabel', 'homeNames'])
                    && isValidHome(request.resource.data);
            }

            match /private/earnings {
                allow get: if isUser(userId);
            }

            match /notices/{noticeId} {
                allow list: if isUser(userId) && isPaged();
            }

            match /readMarkers/{markerId} {
                allow get: if isUser(userId);
                allow create, update: if isUser(userId)
                    && markerId == 'notices'
                    && request.resource.data.keys().hasOnly(['readAt'])
                    && request.resource.data.readAt is timestamp;
            }
        }

        match /tasks/{taskId} {
            function isParty(task) {
                return request.auth.uid == task.posterId || request.auth.uid == task.helperId;
            }

            function hasDocumentOnTask(collectionId) {
                return exists(/databases/$(database)/documents/$(collectionId)/$(taskId + '_' + request.auth.uid));
            }

            allow get: if isSignedIn()
                && (resource.data.status == 'open'
                    || isParty(resource.data)
                    || hasDocumentOnTask('offers'));
            allow list: if isSignedIn() && isPaged()
                && (resource.data.status == 'open' || isParty(resource.data));

            match /private/contact {
                allow get: if isUser(getData('tasks', taskId).posterId);
                allow get: if isUser(getData('tasks', taskId).helperId)
                    && getData('tasks', taskId).status in ['assigned', 'done_pending', 'disputed'];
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
                        'message', 'status', 'createdAt', 'updatedAt'
                    ])
                    && offerId == offer.taskId + '_' + offer.helperId
                    && offer.status == 'pending'
                    && offer.updatedAt == request.time
                    && task.status == 'open'
                    && task.deadline > request.time
                    && offer.taskRevision == task.revision
                    && offer.posterId == task.posterId
                    && offer.helperId != task.posterId
                    && offer.amountPaise is int
                    && isInRange(offer.amountPaise, 5000, 10000000)
                    && (task.negotiable || offer.amountPaise == task.budgetPaise)
                    && isText(offer.message, 0, 300);
            }

            allow get: if isUser(offerId.split('_')[1]) || isUser(resource.data.posterId);
            allow list: if isPaged()
                && (isUser(resource.data.helperId) || isUser(resource.data.posterId));
            allow create: if isActiveUser(request.resource.data.helperId)
                && isValidOffer(request.resource.data)
                && request.resource.data.createdAt == request.time
                && getData('tasks', request.resource.data.taskId).offerCount < 100;
            allow update: if isActiveUser(resource.data.helperId)
                && isValidOffer(request.resource.data)
                && request.resource.data.createdAt == resource.data.createdAt;
            allow update: if isUser(resource.data.helperId)
                && changesOnly(['status', 'updatedAt'])
                && resource.data.status == 'pending'
                && request.resource.data.status == 'withdrawn'
                && request.resource.data.updatedAt == request.time;
        }

        match /reviews/{reviewId} {
            allow get: if isSignedIn();
            allow list: if isSignedIn() && isPaged();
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

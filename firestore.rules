rules_version = '2';

// Paths without a rule are denied. Claims, roles and plans are written only
// with the Admin SDK, which these rules do not apply to.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasWorkspace() {
      return request.auth != null
        && request.auth.token.get('workspaceId', '') is string
        && request.auth.token.get('workspaceId', '') != '';
    }

    function isMember(workspaceId) {
      return hasWorkspace() && request.auth.token.workspaceId == workspaceId;
    }

    function isUser(userId) {
      return hasWorkspace() && request.auth.uid == userId;
    }

    function hasFields(data, required, optional) {
      return data.keys().hasAll(required)
        && data.keys().hasOnly(required.concat(optional));
    }

    match /workspaces/{workspaceId} {
      allow get: if isMember(workspaceId);
    }

    match /surveys/{surveyId} {
      allow read: if isMember(resource.data.workspaceId)
        && request.auth.uid in resource.data.assigneeIds;
    }

    match /cascadeLists/{listId} {
      allow read: if isMember(resource.data.workspaceId);

      match /chunks/{chunkId} {
        allow read: if isMember(resource.data.workspaceId);
      }
    }

    match /responses/{responseId} {
      function isOwner(response) {
        return isMember(response.workspaceId) && isUser(response.interviewerId);
      }

      function isValidPosition(gps) {
        return hasFields(gps, ['lat', 'lng', 'accuracyM', 'takenAt'], [])
          && gps.lat is number
          && gps.lng is number
          && gps.accuracyM is number
          && gps.takenAt is timestamp;
      }

      // The order of the times is not checked: the phone's clock may be wrong.
      function isValidResponse(response) {
        return hasFields(
            response,
            ['workspaceId', 'surveyId', 'surveyVersion', 'interviewerId',
             'startedAt', 'completedAt', 'answers', 'path', 'attachments',
             'receivedAt'],
            ['gps'])
          && response.surveyId is string
          && response.surveyId.matches('[^/]+')
          && response.surveyVersion is int
          && response.startedAt is timestamp
          && response.completedAt is timestamp
          && response.answers is list
          && response.path is list
          && response.attachments is list
          && (!('gps' in response) || isValidPosition(response.gps))
          && response.receivedAt == request.time;
      }

      // A closed, unassigned or deleted survey still accepts its responses.
      function isForeignSurvey(surveyId) {
        let surveyPath = /databases/$(database)/documents/surveys/$(surveyId);
        return exists(surveyPath) && !isMember(get(surveyPath).data.workspaceId);
      }

      allow read: if isOwner(resource.data);

      allow create: if isOwner(request.resource.data)
        && isValidResponse(request.resource.data)
        && !isForeignSurvey(request.resource.data.surveyId);

      // A resend after a lost acknowledgement.
      allow update: if isOwner(resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['receivedAt'])
        && request.resource.data.receivedAt == request.time;
    }

    match /syncRequests/{requestId} {
      allow read: if isMember(resource.data.workspaceId);

      match /acknowledgements/{userId} {
        function isOwner() {
          return isUser(userId)
            && isMember(get(/databases/$(database)/documents/syncRequests/$(requestId)).data.workspaceId);
        }

        allow get: if isOwner();

        allow create, update: if isOwner()
          && hasFields(request.resource.data, ['handledAt', 'draftCount'], [])
          && request.resource.data.handledAt == request.time
          && request.resource.data.draftCount is int
          && request.resource.data.draftCount >= 0;
      }
    }

    match /deviceRegistrations/{userId} {
      function isValidRegistration(registration) {
        return hasFields(registration, ['userId', 'workspaceId', 'pushToken', 'platform'], [])
          && registration.userId == userId
          && isMember(registration.workspaceId)
          && registration.pushToken is string
          && registration.pushToken.size() <= 4096
          && registration.platform in ['ios', 'android'];
      }

      allow get, delete: if isUser(userId);
      allow create, update: if isUser(userId) && isValidRegistration(request.resource.data);

      match /messages/{messageId} {
        allow read, delete: if isUser(userId);
      }
    }
  }
}

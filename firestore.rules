rules_version = '2';

// Everything is denied unless a rule below allows it. Apart from a user's own preferences, clients
// write nothing: their commands run in the api Function, which checks ownership and roles.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // Token claims outlive a deactivation or a revoked sign-in, so the user document decides.
    function isActiveMemberOf(orgId) {
      return request.auth != null
        && request.auth.token.org_id == orgId
        && isCurrentUser(getData('users', request.auth.uid), orgId);
    }

    function isCurrentUser(user, orgId) {
      return user.org_id == orgId
        && user.is_active
        && request.auth.token.auth_time * 1000 >= user.sessions_valid_after;
    }

    function isAssignedToLine(lineId) {
      return !getData('line_assignments', lineId + '_' + request.auth.uid).deleted;
    }

    function isOwnedByUser(data) {
      return isActiveMemberOf(data.org_id) && data.user_id == request.auth.uid;
    }

    match /{collection}/{id} {
      allow read: if collection in [
          'organisations', 'users', 'phone_lines', 'line_assignments', 'customers',
          'phone_contacts', 'visits', 'boards', 'stages', 'cards', 'notes', 'todos', 'files',
          'history_events', 'reviews'
        ]
        && isActiveMemberOf(resource.data.org_id);

      allow read: if collection in ['conversations', 'messages', 'calls']
        && isActiveMemberOf(resource.data.org_id)
        && isAssignedToLine(resource.data.line_id);

      allow read: if collection in ['preferences', 'devices', 'notifications']
        && isOwnedByUser(resource.data);
    }

    match /team_chats/{id} {
      allow read: if isActiveMemberOf(resource.data.org_id)
        && request.auth.uid in resource.data.member_ids;
    }

    match /team_messages/{id} {
      allow read: if isActiveMemberOf(resource.data.org_id)
        && request.auth.uid in getData('team_chats', resource.data.chat_id).member_ids;
    }

    match /preferences/{userId} {
      // Sync relies on a rising version, and on updated_at being close to the server's time.
      function isValid(data, expectedVersion) {
        return data.keys().hasOnly([
            'id', 'org_id', 'user_id', 'version', 'created_at', 'updated_at', 'deleted',
            'do_not_disturb', 'appearance'
          ])
          && data.id == userId
          && data.user_id == userId
          && data.version == expectedVersion
          && data.created_at is int
          && data.updated_at is int
          && math.abs(data.updated_at - request.time.toMillis()) < 30000
          && data.deleted == false
          && data.do_not_disturb is bool
          && data.appearance in ['system', 'light', 'dark'];
      }

      allow create: if isOwnedByUser(request.resource.data) && isValid(request.resource.data, 1);
      allow update: if isOwnedByUser(request.resource.data)
        && isValid(request.resource.data, resource.data.version + 1);
    }
  }
}

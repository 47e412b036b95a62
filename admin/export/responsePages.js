/** Also the limit of one `Auth.getUsers` call. */
const PAGE_SIZE = 100;

async function cacheEmails(auth, userIds, emailsById) {
  const unknownIds = [...new Set(userIds)].filter(id => !emailsById.has(id));
  if (unknownIds.length > 0) {
    const { users } = await auth.getUsers(unknownIds.map(uid => ({ uid })));
    for (const id of unknownIds) {
      emailsById.set(id, users.find(user => user.uid === id)?.email);
    }
  }
}

/** Yields a survey's responses a page at a time, oldest first, each with `id` and `interviewerEmail`. */
export async function* readResponsePages(
  { auth, firestore },
  { workspaceId, surveyId },
) {
  const emailsById = new Map();
  const query = firestore
    .collection('responses')
    .where('workspaceId', '==', workspaceId)
    .where('surveyId', '==', surveyId)
    .orderBy('completedAt')
    .limit(PAGE_SIZE);

  let { docs } = await query.get();
  while (docs.length > 0) {
    const responses = docs.map(snapshot => ({
      ...snapshot.data(),
      id: snapshot.id,
    }));
    await cacheEmails(
      auth,
      responses.map(response => response.interviewerId),
      emailsById,
    );
    yield responses.map(response => ({
      ...response,
      interviewerEmail: emailsById.get(response.interviewerId),
    }));
    ({ docs } = await query.startAfter(docs.at(-1)).get());
  }
}

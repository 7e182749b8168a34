import { POST_VISIBILITIES, type PostVisibility } from '@streetglow/core/privacy';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildPostUpload } from '../../../test/test-posts.ts';
import { createUserPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createFriendship } from '../../../test/test-social.ts';

type Edit = { visibility: PostVisibility; editedAt: number };

const server = await startTestServer();

/** Edits have random times, so some of them are stale. */
const actionArbitrary = fc.oneof(
  fc.constantFrom('toggleFriendship', 'toggleFriendship', 'toggleBlock'),
  fc.record({ visibility: fc.constantFrom(...POST_VISIBILITIES), editedAt: fc.integer({ min: 1, max: 20 }) }),
);

/** Applies each action both to the server and to a model of the rules. It starts with a post for one selected friend. */
async function createScenario() {
  const [author, viewer] = await createUserPair(server);
  const upload = buildPostUpload({ visibility: 'selected', audienceIds: [viewer.id] });
  await createFriendship(author, viewer);
  await author.api.posts.upsertPost(upload);
  let newestEdit: Edit = upload;
  let relationship = { isFriend: true, isSelected: true, isBlocked: false };

  return {
    async editPost(edit: Edit) {
      await author.api.posts.upsertPost({ ...upload, ...edit });
      if (edit.editedAt <= newestEdit.editedAt) return;
      newestEdit = edit;
      relationship.isSelected = relationship.isFriend;
    },
    async toggleFriendship() {
      if (relationship.isBlocked) return;
      if (relationship.isFriend) await viewer.api.friends.removeFriend({ userId: author.id });
      else await createFriendship(author, viewer);
      relationship = { isFriend: !relationship.isFriend, isSelected: false, isBlocked: false };
    },
    async toggleBlock() {
      await author.api.friends[relationship.isBlocked ? 'unblockUser' : 'blockUser']({ userId: viewer.id });
      relationship = { isFriend: false, isSelected: false, isBlocked: !relationship.isBlocked };
    },
    isVisibleInModel() {
      const { isFriend, isSelected, isBlocked } = relationship;
      return { everyone: !isBlocked, friends: isFriend, selected: isSelected, only_me: false }[newestEdit.visibility];
    },
    isVisibleOnServer: async () => (await viewer.sendRequest(`/posts/${upload.id}`)).ok,
  };
}

it('shows a post to exactly its current audience after any edits and relationship changes', async () => {
  const property = fc.asyncProperty(fc.array(actionArbitrary, { minLength: 8, maxLength: 12 }), async (actions) => {
    const scenario = await createScenario();
    for (const action of actions) {
      await (typeof action === 'string' ? scenario[action]() : scenario.editPost(action));
      expect(await scenario.isVisibleOnServer()).toBe(scenario.isVisibleInModel());
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 20 });
});

"""Random sequences of actions, compared with an independent model of the point rules."""

import random
from collections import Counter
from dataclasses import dataclass, field

import pytest
from sqlalchemy import select

from tests.support import social
from tests.support.accounts import get_aura
from tests.support.database import sum_ledger
from tests.support.dilemmas import cast_vote, create_dilemma, create_share_link, request_vote
from tests.support.notifications import list_notifications
from tossup.models.aura import AuraEvent

USER_COUNT = 4
STEP_COUNT = 70


@dataclass
class AuraModel:
    """The state from which the expected points follow. Users are list indexes."""

    votes: dict = field(default_factory=dict)  # (voter, author) -> sharer or None
    earning_comments: dict = field(default_factory=dict)  # (commenter, author) -> comment id
    likes: set = field(default_factory=set)  # (liker, commenter, comment id)
    follows: set = field(default_factory=set)  # (follower, followee)

    def calculate_points(self):
        points = Counter()
        for (voter, author), sharer in self.votes.items():
            points[author] += 1
            if sharer not in (None, voter):
                points[sharer] += 3
        for commenter, author in self.earning_comments:
            points[author] += 2 * (commenter != author)
        for liker, commenter, _ in self.likes:
            points[commenter] += liker != commenter
        for _, followee in self.follows:
            points[followee] += 5
        return [points[index] for index in range(USER_COUNT)]


class Simulation:
    """Sends each action to the API, and applies it to the model if the server accepts it."""

    def __init__(self, generator, users, dilemmas, share_ids):
        self.generator = generator
        self.users, self.dilemmas, self.share_ids = users, dilemmas, share_ids
        self.comments = []  # (commenter, dilemma author, comment id)
        self.model = AuraModel()

    async def cast_vote(self, actor, target):
        sharer = self.generator.choice([None, *range(USER_COUNT)])
        share_id = self.share_ids.get((sharer, target))
        if (await request_vote(self.users[actor], self.dilemmas[target], 0, share_id)).is_success:
            self.model.votes.setdefault((actor, target), sharer)

    async def post_comment(self, actor, target):
        response = await social.request_comment(self.users[actor], self.dilemmas[target])
        if response.is_success:
            self.comments.append((actor, target, response.json()["id"]))
            self.model.earning_comments.setdefault((actor, target), response.json()["id"])

    async def delete_comment(self, _actor, _target):
        commenter, author, comment_id = self.generator.choice(self.comments)
        response = await self.users[commenter].delete(f"/comments/{comment_id}")
        earning_comments = self.model.earning_comments
        if response.is_success and earning_comments.get((commenter, author)) == comment_id:
            del earning_comments[commenter, author]

    async def set_like(self, actor, _target):
        commenter, _, comment_id = self.generator.choice(self.comments[:4])
        like = (actor, commenter, comment_id)
        await self._toggle(actor, f"/comments/{comment_id}/like", self.model.likes, like)

    async def set_follow(self, actor, target):
        path = f"/users/{self.users[target].handle}/follow"
        await self._toggle(actor, path, self.model.follows, (actor, target))

    async def set_block(self, actor, target):
        method = self.generator.choice(["PUT", "DELETE", "DELETE"])
        path = f"/users/{self.users[target].handle}/block"
        if (await self.users[actor].request(method, path)).is_success and method == "PUT":
            self.model.follows -= {(actor, target), (target, actor)}

    async def _toggle(self, actor, path, members, member):
        method, apply = self.generator.choice([("PUT", members.add), ("DELETE", members.discard)])
        if (await self.users[actor].request(method, path)).is_success:
            apply(member)

    async def run(self):
        await self.post_comment(0, 1)
        actions = [
            *(self.cast_vote, self.post_comment, self.set_like, self.set_follow) * 2,
            self.delete_comment,
            self.set_block,
        ]
        for action in self.generator.choices(actions, k=STEP_COUNT):
            await action(*self.generator.choices(range(USER_COUNT), k=2))


@pytest.mark.parametrize("seed", range(6))
async def test_total_equals_ledger_and_point_rules(create_user, context, seed):
    users = [await create_user() for _ in range(USER_COUNT)]
    dilemmas = [await create_dilemma(user) for user in users]
    share_ids = {
        (sharer, author): (await create_share_link(users[sharer], dilemmas[author]))["id"]
        for sharer in range(USER_COUNT)
        for author in range(USER_COUNT)
    }
    simulation = Simulation(random.Random(seed), users, dilemmas, share_ids)

    await simulation.run()

    expected_points = simulation.model.calculate_points()
    assert any(expected_points)
    assert [await get_aura(user) for user in users] == expected_points
    assert [await sum_ledger(context, user) for user in users] == expected_points


async def test_regained_rank_does_not_notify_again(create_user):
    user, follower = await create_user(aura=49), await create_user()
    await social.follow_user(follower, user)
    await social.unfollow_user(follower, user)
    assert (await social.get_profile(user))["rank"] == "unknown"

    await cast_vote(follower, await create_dilemma(user))

    assert (await social.get_profile(user))["rank"] == "noticed"
    assert len(await list_notifications(user, "rank_up")) == 1


async def test_vote_entries_name_no_voter(create_user, context):
    author, voter, sharer = [await create_user() for _ in range(3)]
    dilemma = await create_dilemma(author)

    await cast_vote(voter, dilemma, share_id=(await create_share_link(sharer, dilemma))["id"])

    entries = (await context.execute(select(AuraEvent))).all()
    assert len(entries) == 2
    assert not any(voter.uuid in entry for entry in entries)

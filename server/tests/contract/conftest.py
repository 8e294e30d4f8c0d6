from types import SimpleNamespace

import pytest

from tests.support import chat, dilemmas, social


@pytest.fixture
async def scenario(create_user, connect_socket):
    """`subject` and `viewer`, connected through every feature, and `mutual`, who knows both.

    The subject's name and texts contain "zebra", so that a test can search responses for them.
    """
    subject = await create_user("zebra_handle", display_name="Zebra Name", bio="zebra bio")
    viewer, mutual = await create_user("viewer"), await create_user("mutual")
    for follower, followee in (
        (viewer, subject),
        (subject, viewer),
        (subject, mutual),
        (mutual, subject),
    ):
        await social.follow_user(follower, followee)

    dilemma = await dilemmas.create_dilemma(subject, text="zebra question", tags=["zebra"])
    voted_dilemma = await dilemmas.create_dilemma(subject, text="zebra vote")
    await dilemmas.cast_vote(viewer, voted_dilemma)
    await dilemmas.save_dilemma(viewer, dilemma)

    mutual_dilemma = await dilemmas.create_dilemma(mutual)
    comment = await social.post_comment(subject, mutual_dilemma, "zebra comment @viewer")
    mutual_comment = await social.post_comment(mutual, mutual_dilemma)
    await social.post_comment(subject, mutual_dilemma, "zebra reply", parent=mutual_comment)

    subject_socket, mutual_socket = await connect_socket(subject), await connect_socket(mutual)
    direct_chat = await chat.create_direct_chat(subject, viewer)
    await chat.send_message(subject_socket, direct_chat, "zebra direct message")
    group = await chat.create_group(mutual, subject, viewer)
    message = await chat.send_message(subject_socket, group, "zebra group message")
    reply = await chat.send_message(mutual_socket, group, quotedId=message["id"])
    await chat.set_reaction(subject_socket, reply, "🦓")

    return SimpleNamespace(
        subject=subject,
        viewer=viewer,
        mutual=mutual,
        dilemma=dilemma,
        share_link=await dilemmas.create_share_link(mutual, dilemma),
        mutual_dilemma=mutual_dilemma,
        comment=comment,
        mutual_comment=mutual_comment,
        direct_chat=direct_chat,
        group=group,
        message=message,
    )

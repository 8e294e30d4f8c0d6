"""Seed pictures and video. All are drawn in code and stored through the real upload pipeline."""

import asyncio
from collections.abc import Callable
from functools import cache, partial
from io import BytesIO
from uuid import UUID

from dev.seed.art import animations, clothes, home, landscapes
from dev.seed.art.canvas import Canvas
from dev.seed.art.portraits import draw_portrait
from dev.seed.seeder import Seeder
from tossup.core.context import Context
from tossup.media.attachments import set_avatar
from tossup.media.service import store_upload

# By handle: hair style, then the colours of hair, skin, shirt and background.
AVATARS = {
    "nina": ("long", "#3a2420", "#e9b48f", "#0a6b62", "#ffd98a"),
    "theo": ("short", "#6b4226", "#f3c6a5", "#3f5bc4", "#bfe0f7"),
    "mara_k": ("bob", "#b5482a", "#f6d0b4", "#2f4d7a", "#c9ecd9"),
    "june": ("bob", "#1f1b2b", "#f0c9a0", "#8a3fa8", "#f9cfdc"),
    "omar": ("short", "#1f1b2b", "#c68a5e", "#d98324", "#d5d0f5"),
    "ines": ("curly", "#4a2c1d", "#d9a074", "#c2367a", "#c4ece6"),
    "kofi": ("short", "#17131c", "#8d5a3b", "#f2a81d", "#a9dcc0"),
    "sana": ("long", "#1f1b2b", "#c98f62", "#2f8f5f", "#fbd5b9"),
    "amara": ("curly", "#17131c", "#8d5a3b", "#ef6a55", "#ffe3a1"),
}

_draw_model = partial(draw_portrait, "bob", "#3a2420", "#e9b48f")
_draw_plant = home.draw_potted_plant

PICTURES: dict[str, Callable[[], Canvas]] = {
    "jacket-rust": partial(clothes.draw_jacket, "#c26a2e", "#f1dfc8"),
    "jacket-navy": partial(clothes.draw_jacket, "#35588a", "#d5e1f1"),
    "sneakers-white": partial(clothes.draw_sneaker, "#f7f5f2", "#1f8a6b", "#a9d8cb"),
    "sneakers-red": partial(clothes.draw_sneaker, "#d9423a", "#ffffff", "#fbdcae"),
    "sofa-coral": partial(home.draw_sofa, "#ea7560", "#2f8f83", "#f6e3d0"),
    "sofa-navy": partial(home.draw_sofa, "#35528a", "#f2b33d", "#d9e5ee"),
    "plant-monstera": partial(_draw_plant, home.draw_monstera, "#d9805a", "#f5e4cf"),
    "plant-cactus": partial(_draw_plant, home.draw_cactus, "#f2b33d", "#f9d9d6"),
    "plant-snake": partial(_draw_plant, home.draw_snake_plant, "#46679f", "#d8ebe4"),
    "cake-strawberry": partial(home.draw_cake, "#f3cf94", "#f78fa7", "#dc3550", "#fadde1"),
    "cake-chocolate": partial(home.draw_cake, "#86523a", "#4b2a20", "#b3243f", "#ecd9c4"),
    "cake-lemon": partial(home.draw_cake, "#f5d98a", "#fff3b0", "#f7bf1e", "#bfe3dc"),
    "glasses-round": partial(_draw_model, "#0a6b62", "#f8e2b8", glasses="round"),
    "glasses-square": partial(_draw_model, "#0a6b62", "#cfe2f3", glasses="square"),
    "glasses-cat-eye": partial(_draw_model, "#0a6b62", "#f9d5dc", glasses="cat-eye"),
    "landscape-mountains": landscapes.draw_mountains,
    "landscape-beach": landscapes.draw_beach,
    "landscape-city": landscapes.draw_city,
    "landscape-desert": landscapes.draw_desert,
    "landscape-lake": landscapes.draw_lake,
    **{
        f"avatar-{handle}": partial(draw_portrait, *style, size=(320, 320))
        for handle, style in AVATARS.items()
    },
}
ANIMATIONS = {
    "video-balloon": animations.create_balloon_video,
    "gif-confetti": animations.create_confetti_gif,
}


@cache
def create_seed_file(name: str) -> bytes:
    if name in ANIMATIONS:
        return ANIMATIONS[name]()
    file = BytesIO()
    PICTURES[name]().render_image().save(file, "JPEG", quality=95, subsampling=0)
    return file.getvalue()


async def store_seed_media(context: Context, *, user_id: UUID, name: str) -> UUID:
    """Store the entry `name` of `PICTURES` or `ANIMATIONS` as an unattached upload."""
    source = BytesIO(await asyncio.to_thread(create_seed_file, name))
    return (await store_upload(context, user_id=user_id, source=source)).id


async def seed_avatars(seeder: Seeder) -> None:
    context = seeder.create_context(hours_ago=30 * 24)
    for handle in AVATARS:
        user_id = seeder.user_ids[handle]
        media_id = await store_seed_media(context, user_id=user_id, name=f"avatar-{handle}")
        async with context.begin() as transaction:
            await set_avatar(transaction, user_id=user_id, media_id=media_id)

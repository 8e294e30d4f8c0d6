"""The limits on uploads."""

from datetime import timedelta

import limits

from tossup.core.rate_limits import RateLimit

MEGABYTE = 1024 * 1024

MAX_IMAGE_BYTES = 10 * MEGABYTE
MAX_IMAGE_PIXELS = 64_000_000
MAX_GIF_FRAMES = 500
MAX_GIF_TOTAL_PIXELS = 1_100_000_000
"""Over all frames: enough for `MAX_GIF_FRAMES` at 1080p."""

MAX_VIDEO_BYTES = 100 * MEGABYTE
MAX_VIDEO_SECONDS = 60
MAX_VIDEO_FRAME_RATE = 240
MAX_VIDEO_LONG_SIDE = 4096
MAX_VIDEO_SHORT_SIDE = 2304

MAX_MEDIA_PER_DILEMMA = 10
UNATTACHED_LIFETIME = timedelta(hours=24)
UPLOAD_LIMIT = RateLimit("uploads", limits.parse("300/day"))

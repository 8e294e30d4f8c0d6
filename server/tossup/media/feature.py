from tossup.core.feature import Feature
from tossup.media.jobs import purge_abandoned_output, purge_unattached_media
from tossup.media.limits import MAX_VIDEO_BYTES
from tossup.media.router import UPLOAD_PATH, router

_MULTIPART_OVERHEAD_BYTES = 64 * 1024

feature = Feature(
    routers=[router],
    max_body_bytes_by_path={UPLOAD_PATH: MAX_VIDEO_BYTES + _MULTIPART_OVERHEAD_BYTES},
    minute_jobs=[purge_unattached_media, purge_abandoned_output],
)
